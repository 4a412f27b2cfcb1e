import { addDays } from './calendarDate';
import { formatDate } from './dateText';
import { parseExpiry } from './typedExpiry';

test.each([
  ['2027-03-31', 'mdy', '2027-03-31'],
  ['03/04/27', 'mdy', '2027-03-04'],
  ['3.4.2027', 'dmy', '2027-04-03'],
  ['27/03/04', 'ymd', '2027-03-04'],
  ['2027年3月4日', 'ymd', '2027-03-04'],
  ['31/03/2027', 'mdy', '2027-03-31'],
  ['02/28', 'mdy', '2028-02-29'],
  [' 2 / 2027 ', 'dmy', '2027-02-28'],
  ['1227', 'dmy', '2027-12-31'],
  ['2028-06', 'dmy', '2028-06-30'],
  ['SEPT 2027', 'dmy', '2027-09-30'],
  ['1st of March 2028', 'mdy', '2028-03-01'],
  ['31DEC27', 'mdy', '2027-12-31'],
])('"%s" in a %s region is %s', (text, order, date) => {
  expect(parseExpiry(text, order)).toEqual({ date });
});

test.each(['2027-02-29', '31/04/27', '13/13/27', '1/1/202'])('"%s" does not exist', (text) => {
  expect(parseExpiry(text, 'dmy')).toEqual({ error: 'That date does not exist.' });
});

test.each(['Jan 27', '32 Jan 2027', '12/05', '27/01', '2027', '1/2', 'soon', '12 months', '1/2/3/4', ''])(
  '"%s" is not guessed at',
  (text) => {
    expect(parseExpiry(text, 'dmy').error).toBe(
      'Enter the whole date as DD/MM/YY, or a month and year as MM/YY.',
    );
  },
);

test.each(['dmy', 'mdy', 'ymd'])('a date reads back as the field shows it in a %s region', (order) => {
  for (let day = 0; day < 366; day++) {
    const date = addDays('2028-01-01', day);
    expect(parseExpiry(formatDate(date, date, order, { weekday: true, year: true }), order)).toEqual({
      date,
    });
  }
});
