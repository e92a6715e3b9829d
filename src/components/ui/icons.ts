// One import for each icon keeps the rest of the set out of the bundle.
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { CornersOutIcon } from 'phosphor-react-native/src/icons/CornersOut';
import { DatabaseIcon } from 'phosphor-react-native/src/icons/Database';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { FilmSlateIcon } from 'phosphor-react-native/src/icons/FilmSlate';
import { FilmStripIcon } from 'phosphor-react-native/src/icons/FilmStrip';
import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { GridNineIcon } from 'phosphor-react-native/src/icons/GridNine';
import { HardDrivesIcon } from 'phosphor-react-native/src/icons/HardDrives';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { MicrophoneSlashIcon } from 'phosphor-react-native/src/icons/MicrophoneSlash';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ScissorsIcon } from 'phosphor-react-native/src/icons/Scissors';
import { SkipBackIcon } from 'phosphor-react-native/src/icons/SkipBack';
import { SkipForwardIcon } from 'phosphor-react-native/src/icons/SkipForward';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { TextAlignCenterIcon } from 'phosphor-react-native/src/icons/TextAlignCenter';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { TrendDownIcon } from 'phosphor-react-native/src/icons/TrendDown';
import { TrendUpIcon } from 'phosphor-react-native/src/icons/TrendUp';
import { UserFocusIcon } from 'phosphor-react-native/src/icons/UserFocus';
import { UserSoundIcon } from 'phosphor-react-native/src/icons/UserSound';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import { VideoCameraSlashIcon } from 'phosphor-react-native/src/icons/VideoCameraSlash';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WaveformIcon } from 'phosphor-react-native/src/icons/Waveform';
import { XIcon } from 'phosphor-react-native/src/icons/X';

export const ICONS = {
  arrowCounterClockwise: ArrowCounterClockwiseIcon,
  caretDown: CaretDownIcon,
  caretRight: CaretRightIcon,
  chartBar: ChartBarIcon,
  chatCircleText: ChatCircleTextIcon,
  check: CheckIcon,
  checkCircle: CheckCircleIcon,
  compass: CompassIcon,
  copy: CopyIcon,
  cornersOut: CornersOutIcon,
  database: DatabaseIcon,
  dotsThree: DotsThreeIcon,
  downloadSimple: DownloadSimpleIcon,
  export: ExportIcon,
  eye: EyeIcon,
  fileText: FileTextIcon,
  filmSlate: FilmSlateIcon,
  filmStrip: FilmStripIcon,
  gauge: GaugeIcon,
  gearSix: GearSixIcon,
  gridNine: GridNineIcon,
  hardDrives: HardDrivesIcon,
  info: InfoIcon,
  listNumbers: ListNumbersIcon,
  lockSimple: LockSimpleIcon,
  microphone: MicrophoneIcon,
  microphoneSlash: MicrophoneSlashIcon,
  minus: MinusIcon,
  pause: PauseIcon,
  play: PlayIcon,
  plus: PlusIcon,
  scissors: ScissorsIcon,
  skipBack: SkipBackIcon,
  skipForward: SkipForwardIcon,
  slidersHorizontal: SlidersHorizontalIcon,
  sparkle: SparkleIcon,
  star: StarIcon,
  sun: SunIcon,
  textAa: TextAaIcon,
  textAlignCenter: TextAlignCenterIcon,
  timer: TimerIcon,
  translate: TranslateIcon,
  trash: TrashIcon,
  trendDown: TrendDownIcon,
  trendUp: TrendUpIcon,
  userFocus: UserFocusIcon,
  userSound: UserSoundIcon,
  videoCamera: VideoCameraIcon,
  videoCameraSlash: VideoCameraSlashIcon,
  warning: WarningIcon,
  waveform: WaveformIcon,
  x: XIcon,
};

export type IconName = keyof typeof ICONS;
