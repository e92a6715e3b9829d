import * as fc from 'fast-check';

import { arbitraryBody } from '../../test/builders/arbitrary-text';
import { splitIntoSentences } from './sentences';

test.each([
  ['English', 'Hello there. How are you? Fine!', ['Hello there.', 'How are you?', 'Fine!']],
  [
    'Korean',
    '안녕하세요. 잘 지내셨나요? 반가워요!',
    ['안녕하세요.', '잘 지내셨나요?', '반가워요!'],
  ],
  ['Japanese', 'こんにちは。元気ですか？はい！', ['こんにちは。', '元気ですか？', 'はい！']],
  ['Simplified Chinese', '大家好。他说：“欢迎！”谢谢。', ['大家好。', '他说：“欢迎！”', '谢谢。']],
  [
    'Traditional Chinese',
    '大家好。他說：「歡迎！」謝謝。',
    ['大家好。', '他說：「歡迎！」', '謝謝。'],
  ],
  ['Chinese with ASCII marks', '真的吗?太好了!走吧', ['真的吗?', '太好了!', '走吧']],
  ['Arabic', 'كيف حالك؟ أنا بخير.', ['كيف حالك؟', 'أنا بخير.']],
  ['lower-case typing', 'hi there. it works', ['hi there.', 'it works']],
  ['after a closing quote', 'He said "Go." We went.', ['He said "Go."', 'We went.']],
  ['after Markdown emphasis', '**Stop.** Look up.', ['**Stop.**', 'Look up.']],
  [
    'after the emoji of a sentence',
    'Great! 👍🏽 Next one!🎉 Bye',
    ['Great! 👍🏽', 'Next one!🎉', 'Bye'],
  ],
  ['before the number of a list item', '1. Sit down. 2. Smile.', ['1. Sit down.', '2. Smile.']],
  ['after a final abbreviation', 'Bring pens, etc. Then sit.', ['Bring pens, etc.', 'Then sit.']],
  ['each line and keeps blank ones', 'One. Two.\r\n\r\nThree.', ['One.', 'Two.', '', 'Three.']],
])('splits %s', (_name, body, expected) => {
  expect(splitIntoSentences(body).split('\n')).toEqual(expected);
});

test.each([
  'Dr. Kim met J. K. Rowling at 5 p.m. today.',
  'Use soft light, e.g. a window.',
  'Pens, paper, etc. are on the desk.',
  'It costs 3.50 at example.com/shop?item=2 today.',
  '## 1. Introduction',
  'Well... maybe not.',
  '"Really?" she asked.',
  '[Pause. Then smile.] Hello',
  'Thanks for watching! 🎉',
  '「行こう！」と言った。',
  '"좋아요!" 라고 했어요.',
  '我觉得……还行。',
])('leaves %s whole', (line) => {
  expect(splitIntoSentences(line)).toBe(line);
});

test.each(['.', '!', '。', '. ', '."'])('a line of 20,000 times %p is one sentence', (mark) => {
  const line = mark.repeat(20_000);

  expect(splitIntoSentences(line)).toBe(line);
});

test('changes only white space', () => {
  fc.assert(
    fc.property(arbitraryBody, (body) => {
      expect(splitIntoSentences(body).replace(/\s/g, '')).toBe(body.replace(/\s/g, ''));
    }),
    { numRuns: 300 },
  );
});
