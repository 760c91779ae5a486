import Nzh from 'nzh';
import { numeralReadings, parseNumeral, toChineseNumeral } from './numerals';

const EVERY_VALUE = Array.from({ length: 9999 }, (_, index) => index + 1);

test('writes every value as an independent library does', () => {
  expect(EVERY_VALUE.map(toChineseNumeral)).toEqual(EVERY_VALUE.map((n) => Nzh.cn.encodeS(n)));
});

test('reads back every value, with units, digit by digit and in Arabic', () => {
  const digitByDigit = (n) => [...String(n)].map((d) => '〇一二三四五六七八九'[d]).join('');
  for (const write of [toChineseNumeral, digitByDigit, String]) {
    expect(EVERY_VALUE.map((n) => parseNumeral(write(n)))).toEqual(EVERY_VALUE);
  }
});

test.each([
  ['一千六十二', [1062]],
  ['一千零十七', [1017]],
  ['一千〇六十二', [1062]],
  ['一百十一', [111]],
  ['两百', [200]],
  ['一十', [10]],
  ['一千一', [1001, 1100]],
  ['一百五', [105, 150]],
  ['一千二百六', [1206, 1260]],
])('reads %s as %j', (numeral, values) => {
  expect(numeralReadings(numeral)).toEqual(values);
});

test.each([
  '',
  '十十',
  '百',
  '千一',
  '一百零',
  '零十',
  '一百零一十',
  '十百',
  '一二十',
  '两',
  '1十',
])('refuses "%s"', (numeral) => {
  expect(numeralReadings(numeral)).toEqual([]);
});

test('an ambiguous numeral has no single value', () => {
  expect(parseNumeral('一千一')).toBeNull();
});
