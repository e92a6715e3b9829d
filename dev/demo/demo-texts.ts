import type { Language } from '../../src/i18n/languages';

type ScriptText = { title: string; lines: string[] };

type DemoTexts = Record<'intro' | 'recipe' | 'update', ScriptText> & { longTitle: string };

export const DEMO_TEXTS: Record<Language, DemoTexts> = {
  en: {
    intro: {
      title: 'Channel intro',
      lines: [
        'Hi, and welcome to my kitchen.',
        'Today I’ll show you the one thing that changed how I bake.',
        '[hold up the jar]',
        'It takes five minutes, and you already own everything you need.',
        'No mixer, no special flour, and no getting up at four in the morning.',
        'For years my loaves came out flat and heavy, and I blamed the oven. Then a neighbor handed me this jar.',
        'Every week on this channel, we’ll bake one simple thing together, from the first stir to the first slice.',
        'I’ll leave my failures in, because that’s where I learned the most about good bread.',
        'Stay until the end, and I’ll show you the mistake almost everyone makes.',
        'Ready? Wash your hands, grab a bowl, and let’s get started.',
      ],
    },
    recipe: {
      title: 'Sourdough in five steps',
      lines: [
        'Good bread needs only four things.',
        'Flour, water, salt and a little patience.',
        'First, feed your starter the night before, and wait until it doubles.',
        'Second, mix it with the flour and water, then add the salt.',
        '[show the dough]',
        'Third, stretch and fold the dough every half hour, four times in all.',
        'Fourth, shape it into a tight ball and leave it in the fridge overnight.',
        'Fifth, bake it in a hot pot for twenty minutes with the lid on, and twenty with the lid off.',
        'Now the hardest part: let it cool for an hour before you cut it.',
      ],
    },
    update: {
      title: 'Weekly update',
      lines: [
        'Three things changed this week.',
        'New videos now come out on Saturday mornings.',
        'The rye recipe you asked for is finally ready.',
        'And next month, we’ll bake together live for the first time.',
        'Leave your questions below, and I’ll see you on Saturday.',
      ],
    },
    longTitle: 'The complete weekend baking course, from your first starter to your first loaf',
  },
  ko: {
    intro: {
      title: '채널 소개',
      lines: [
        '안녕하세요, 제 주방에 오신 걸 환영해요.',
        '오늘은 제 베이킹을 완전히 바꿔 놓은 한 가지를 보여 드릴게요.',
        '[병을 들어 보이기]',
        '5분이면 충분하고, 필요한 건 이미 집에 다 있어요.',
        '반죽기도, 특별한 밀가루도 필요 없어요.',
        '몇 년 동안 빵이 납작하게만 나와서 오븐 탓을 했는데, 어느 날 이웃이 이 병을 건네줬어요.',
        '이 채널에서는 매주 간단한 빵을 하나씩 함께 구울 거예요.',
        '실패한 장면도 그대로 보여 드릴게요. 거기서 가장 많이 배웠거든요.',
        '끝까지 보시면 거의 모두가 하는 실수도 알려 드려요.',
        '준비되셨나요? 그럼 시작해 볼게요.',
      ],
    },
    recipe: {
      title: '다섯 단계로 만드는 사워도우',
      lines: [
        '좋은 빵에는 네 가지만 있으면 돼요.',
        '밀가루, 물, 소금, 그리고 약간의 기다림이에요.',
        '첫째, 전날 밤 발효종에 밥을 주고 두 배가 될 때까지 기다려요.',
        '둘째, 밀가루와 물을 섞은 다음 소금을 넣어요.',
        '[반죽 보여 주기]',
        '셋째, 30분마다 반죽을 늘여 접기를 네 번 반복해요.',
        '넷째, 동그랗게 모양을 잡아 냉장고에 하룻밤 둬요.',
        '다섯째, 달군 냄비에서 뚜껑을 덮고 20분, 열고 20분 구워요.',
        '이제 가장 어려운 일이에요. 자르기 전에 한 시간 식혀 주세요.',
      ],
    },
    update: {
      title: '이번 주 소식',
      lines: [
        '이번 주에는 세 가지가 달라졌어요.',
        '새 영상은 이제 토요일 아침에 올라가요.',
        '요청해 주신 호밀빵 레시피가 드디어 완성됐어요.',
        '다음 달에는 처음으로 라이브 베이킹을 해요.',
        '궁금한 점은 댓글로 남겨 주세요. 토요일에 만나요.',
      ],
    },
    longTitle: '첫 발효종부터 첫 빵까지, 주말에 끝내는 홈베이킹 전체 강좌',
  },
  ja: {
    intro: {
      title: 'チャンネル紹介',
      lines: [
        'こんにちは、私のキッチンへようこそ。',
        '今日は、私のパン作りを変えたものをひとつご紹介します。',
        '[瓶を持ち上げる]',
        'かかる時間は5分、必要なものは家にそろっています。',
        'ミキサーも、特別な小麦粉もいりません。',
        '何年もパンがふくらまず、オーブンのせいにしていました。そんなとき、ご近所さんがこの瓶をくれたんです。',
        'このチャンネルでは、毎週ひとつ、簡単なパンを一緒に焼きます。',
        '失敗もそのままお見せします。',
        '最後に、ほとんどの人がやってしまう間違いもお伝えします。',
        '準備はいいですか？さっそく始めましょう。',
      ],
    },
    recipe: {
      title: '5ステップで作るサワードウ',
      lines: [
        'おいしいパンに必要なものは、たった4つ。',
        '小麦粉、水、塩、そして少しの根気です。',
        'まず、前の晩に種継ぎをして、2倍になるまで待ちます。',
        '次に、小麦粉と水を混ぜてから、塩を加えます。',
        '[生地を見せる]',
        '30分おきに、生地を伸ばして折りたたむ作業を4回くり返します。',
        '丸く形を整えたら、冷蔵庫でひと晩休ませます。',
        '最後に、熱した鍋でふたをして20分、外して20分焼きます。',
        'ここが一番の我慢どころ。切る前に1時間冷ましてください。',
      ],
    },
    update: {
      title: '今週のお知らせ',
      lines: [
        '今週はお知らせが3つあります。',
        '新しい動画は、土曜日の朝に公開します。',
        'リクエストの多かったライ麦パンのレシピが完成しました。',
        '来月は、初めてのライブ配信を行います。',
        '質問はコメント欄へどうぞ。また土曜日に。',
      ],
    },
    longTitle: 'はじめての種起こしから焼き上がりまで、週末で学ぶパン作り完全講座',
  },
  'zh-Hans': {
    intro: {
      title: '频道介绍',
      lines: [
        '大家好，欢迎来到我的厨房。',
        '今天给大家看一样彻底改变我烘焙方式的东西。',
        '[举起罐子]',
        '只要五分钟，需要的材料你家里都有。',
        '不用厨师机，不用特殊面粉，也不用凌晨四点起床。',
        '好几年里，我的面包总是又扁又硬，我一直怪烤箱。直到邻居送了我这个罐子。',
        '在这个频道，我们每周一起烤一款简单的面包。',
        '失败的过程我也会保留，因为那是我学到最多的地方。',
        '看到最后，我会告诉你几乎人人都会犯的错误。',
        '准备好了吗？我们开始吧。',
      ],
    },
    recipe: {
      title: '五步做出酸种面包',
      lines: [
        '好面包只需要四样东西。',
        '面粉、水、盐，还有一点耐心。',
        '第一步，前一晚喂好酵种，等它涨到两倍大。',
        '第二步，和面粉、水拌匀，再加入盐。',
        '[展示面团]',
        '第三步，每半小时拉伸折叠一次，一共四次。',
        '第四步，整成紧实的圆球，放进冰箱过夜。',
        '第五步，放进热锅，加盖烤二十分钟，开盖再烤二十分钟。',
        '最难的一步来了：放凉一小时再切。',
      ],
    },
    update: {
      title: '本周动态',
      lines: [
        '这周有三个新变化。',
        '新视频改在每周六早上发布。',
        '大家想要的黑麦面包配方终于做好了。',
        '下个月，我们会第一次直播烘焙。',
        '有问题请在评论区留言，我们周六见。',
      ],
    },
    longTitle: '从第一罐酵种到第一个面包：一个周末就能学完的完整烘焙课',
  },
  'zh-Hant': {
    intro: {
      title: '頻道介紹',
      lines: [
        '大家好，歡迎來到我的廚房。',
        '今天要給大家看一樣徹底改變我烘焙方式的東西。',
        '[舉起罐子]',
        '只要五分鐘，需要的材料你家裡都有。',
        '不用攪拌機，不用特殊麵粉，也不用凌晨四點起床。',
        '好幾年來，我的麵包總是又扁又硬，我一直怪烤箱。直到鄰居送了我這個罐子。',
        '在這個頻道，我們每週一起烤一款簡單的麵包。',
        '失敗的過程我也會保留，因為那是我學到最多的地方。',
        '看到最後，我會告訴你幾乎人人都會犯的錯誤。',
        '準備好了嗎？我們開始吧。',
      ],
    },
    recipe: {
      title: '五步驟做出酸種麵包',
      lines: [
        '好麵包只需要四樣東西。',
        '麵粉、水、鹽，還有一點耐心。',
        '第一步，前一晚餵好酵種，等它長到兩倍大。',
        '第二步，和麵粉、水拌勻，再加入鹽。',
        '[展示麵團]',
        '第三步，每半小時拉伸摺疊一次，一共四次。',
        '第四步，整成緊實的圓球，放進冰箱過夜。',
        '第五步，放進熱鍋，加蓋烤二十分鐘，開蓋再烤二十分鐘。',
        '最難的一步來了：放涼一小時再切。',
      ],
    },
    update: {
      title: '本週近況',
      lines: [
        '這週有三個新消息。',
        '新影片改在每週六早上發布。',
        '大家想要的裸麥麵包食譜終於完成了。',
        '下個月，我們會第一次直播烘焙。',
        '有問題請在下方留言，我們週六見。',
      ],
    },
    longTitle: '從第一罐酵種到第一個麵包：一個週末就能學完的完整烘焙課',
  },
};
