// Copies the webcam stand-in's face detector to the directory that the preview serves as is.
import { cpSync } from 'node:fs';

cpSync(
  new URL('.', import.meta.resolve('@mediapipe/face_detection')),
  new URL('../public/mediapipe', import.meta.url),
  { recursive: true },
);
