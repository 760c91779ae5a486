import { setTimeZone } from '../../../../test/timeZone';
import { calendarFile } from './calendarFile';

it('is a daily event with an alarm, on the local clock, in lines of 75 bytes', () => {
  setTimeZone('Asia/Shanghai');
  jest.useFakeTimers({ now: Date.parse('2027-01-05T17:00:00Z') });
  const url = `https://${'law.'.repeat(20)}example/daily`;
  const file = calendarFile({ title: `民法典; ${'条'.repeat(40)}`, time: '07:05', url });
  jest.useRealTimers();

  expect(file.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  expect(file.replaceAll('\r\n ', '').split('\r\n')).toEqual(
    expect.arrayContaining([
      'DTSTAMP:20270105T170000Z',
      'DTSTART:20270106T070500',
      'RRULE:FREQ=DAILY',
      `SUMMARY:民法典\\; ${'条'.repeat(40)}`,
      `URL:${url}`,
      'TRIGGER:PT0S',
    ]),
  );
});
