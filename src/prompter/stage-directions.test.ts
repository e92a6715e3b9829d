import { splitSegments } from './stage-directions';

test('marks the directions of a line', () => {
  expect(splitSegments('[a][b] Hi 【笑】', [13])).toEqual([
    [
      { text: '[a]', isDirection: true },
      { text: '[b]', isDirection: true },
      { text: ' Hi ', isDirection: false },
      { text: '【笑】', isDirection: true },
    ],
  ]);
});

test('a direction that spans two parts is marked in both', () => {
  expect(splitSegments('Hi [look up] now', [9, 16])).toEqual([
    [
      { text: 'Hi ', isDirection: false },
      { text: '[look ', isDirection: true },
    ],
    [
      { text: 'up]', isDirection: true },
      { text: ' now', isDirection: false },
    ],
  ]);
});
