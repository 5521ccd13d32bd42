import { parseCsvLines } from '../../../../test/builders/transfer';
import { describeThrownError } from '../../../../test/harness/transfer-text';

// Each row is 30 minutes from 09:00 on 20 April 2025 in New York.
const SESSION = { startedAt: '2025-04-20T13:00:00.000Z', utcOffsetMin: -240, actualSec: 1800 };

test.each([
  [
    'Toggl',
    'User,Email,Client,Project,Task,Description,Billable,Start date,Start time,End date,End time,Duration,Tags',
    'Kim,kim@example.com,,Piano,,Scales,No,2025-04-20,09:00:00,2025-04-20,09:30:00,00:30:00,music',
  ],
  [
    'Clockify',
    'Project,Description,Task,Start Date,Start Time,End Date,End Time,Duration (h),Duration (decimal)',
    'Piano,Scales,Warm-up,04/20/2025,09:00:00 AM,04/20/2025,09:30:00 AM,00:30,0.50',
  ],
  [
    'Simple Time Tracker',
    'activity name,time started,time ended,comment,categories,record tags,duration,duration minutes',
    '"Piano",2025-04-20 09:00:00,2025-04-20 09:30:00,"Scales","Hobby","",0:30:0,30',
  ],
  ['Timewarrior', 'Start,End,Annotation,Tags', '20250420T130000Z,20250420T133000Z,Scales,Piano'],
  [
    'a web timer',
    'date,project,task,hours,startTime,endTime',
    '20250420,Piano,Scales,0.5,09:00,09:45',
  ],
  [
    'a database',
    'id,project_id,project,started_at,duration_ms,memo',
    '45767,7,Piano,1745154000000,1800000,Scales',
  ],
  ['a German spreadsheet', 'Datum;Von;Bis;Fach;Notiz', '20.04.2025;9.00;9.30;Piano;Scales'],
  [
    'a French spreadsheet',
    'Date;Début;Durée;Projet;Commentaire',
    '20/04/2025;9h00;30 min;Piano;Scales',
  ],
  [
    'a German timesheet',
    'Datum;Startzeit;Endzeit;Tätigkeit;Bemerkung',
    'So, 20. April 2025;9 Uhr;9:30 Uhr;Piano;Scales',
  ],
  [
    'a German diary',
    'Tag;Datum;Uhrzeit;Dauer (Std.);Thema;Notizen',
    'So;20.4.25;9:00;0,5;Piano;Scales',
  ],
  [
    'a Spanish spreadsheet',
    'Fecha;Hora de inicio;Hora final;Asignatura;Comentarios',
    '20 de abril de 2025;9:00 a. m.;9:30 a. m.;Piano;Scales',
  ],
  ['a Japanese timesheet', '日付,開始時間,終了時間,科目,メモ', '2025/04/20,9:00,9:30,Piano,Scales'],
  [
    'a Japanese diary',
    '日付,時刻,勉強時間（分）,カテゴリ,備考',
    '2025年4月20日(日),9時,30,Piano,Scales',
  ],
  ['a diary', 'Day,Date,Time,Minutes,Task,Notes', 'Sun,"April 20, 2025",9 am,30,Piano,Scales'],
])('suggests every column of %s', (_source, header, row) => {
  expect(parseCsvLines(header, row).sessions).toMatchObject([
    { ...SESSION, mode: 'focus', label: 'Piano', note: 'Scales' },
  ]);
});

test.each([
  [
    'only an end',
    'End (ISO 8601),End Date,End Time (24 Hour),End Timestamp (Unix),End Timezone (UTC Offset Minutes),Duration (Seconds)',
    '2025-04-20T09:30:00-04:00,2025-04-20,09:30:00,1745155800,-240,1800',
  ],
  ['a plan and a break', 'start,planned_minutes,break_minutes,minutes', '2025-04-20 09:00,50,5,30'],
  ['a length that is named Time', 'Date,Time', '2025-04-20 09:00,0:30:00'],
  [
    'a creation date',
    'creationDate,startDate,endDate',
    '2025-04-21 10:00,2025-04-20 09:00,2025-04-20 09:30',
  ],
  ['an end that is named Done', 'Done at,Minutes', '2025-04-20 09:30,30'],
  ['only the time of logging', 'logged_at,minutes', '2025-04-20 09:30,30'],
  [
    'a start and the time of logging',
    'logged_at,date,time,minutes',
    '2025-04-22 18:00,2025-04-20,09:00,30',
  ],
  [
    'the timestamp of a form',
    'Timestamp,Date,Start time,End time',
    '4/22/2025 18:03:11,4/20/2025,9:00:00 AM,9:30:00 AM',
  ],
  ['a timestamp and its date', 'timestamp,date,minutes', '2025-04-20 09:00,4/20/2025,30'],
  ['a timestamp and its week', 'timestamp,week date,minutes', '2025-04-20 09:00,2025-04-14,30'],
  ['an unrelated date', 'When,Invoice date,Minutes', '2025-04-20 09:00,2025-04-30,30'],
  [
    'dates at midnight beside their times',
    'Start date,Start time,End date,End time',
    '2025-04-20 00:00:00,09:00,2025-04-20 00:00:00,09:30',
  ],
  ['a start that is named Hour', 'date,hour,minutes', '2025-04-20,09:00,30'],
  ['a running total', 'Start,Total minutes,Minutes', '2025-04-20 09:00,120,30'],
  ['a total without breaks', 'Date,Time In,Time Out,Break,Total', '2025-04-20,9:00,9:45,0:15,0:30'],
  ['a heart rate', 'Start,End,Min HR,Max HR', '2025-04-20 09:00,2025-04-20 09:30,58,80'],
  ['a range of times', 'Date,Time', '2025-04-20,9:00-9:30'],
  ['a completion flag', 'date,start,minutes,completed', '2025-04-20,09:00,30,1'],
  [
    'some of the columns of Forest',
    'Start Time,End Time,Tag',
    '2025-04-20 09:00,2025-04-20 09:30,',
  ],
  ['an unnamed index column', ',timestamp,seconds', '0,1745154000,1800'],
  [
    'details above the header',
    'Name,Kim\nExported,2025-05-01\n\nstart,minutes',
    '2025-04-20 09:00,30',
  ],
])('finds the times of a file with %s', (_case, header, row) => {
  expect(parseCsvLines(header, row).sessions).toMatchObject([SESSION]);
});

test.each([
  ['the columns of Harvest', 'Date,Client,Project,Task,Notes,Hours', '2025-04-20,,Piano,,,0.5'],
  ['a later time of logging', 'date,minutes,logged_at', '2025-04-20,30,2025-04-22 18:00'],
  ['the later timestamp of a form', 'Timestamp,Date,Minutes', '4/22/2025 18:03:11,4/20/2025,30'],
  ['a count of rounds', 'date,rounds completed,minutes completed', '2025-04-20,4,30'],
  ['the length of a pause', 'date,pause,duration', '2025-04-20,0:05:00,0:30:00'],
])('finds no time of day in a file with %s', (_case, header, row) => {
  expect(parseCsvLines(header, row).sessions).toMatchObject([
    { startedAt: '2025-04-20T16:00:00.000Z', actualSec: 1800 },
  ]);
});

test.each([
  ['meditate', 'date,minutes,type', 'HKCategoryTypeIdentifierMindfulSession'],
  ['meditate', 'date,meditation minutes,place', 'Home'],
  ['breathe', 'date,minutes,exercise', 'Box breathing'],
  ['focus', 'date,minutes,place', 'Home'],
])('suggests %s for the header %s', (mode, header, text) => {
  expect(parseCsvLines(header, `2025-04-20,30,${text}`).sessions).toMatchObject([{ mode }]);
});

test.each([
  ['the date', 'name,minutes', 'Kim,30'],
  ['the length', 'date,steps', '2025-04-20,9000'],
  ['the length', 'Date,Value', '2025-04-20,20000'],
  ['the length', 'Date,Time,Mood', '2025-04-20,18:45,Calm'],
])('asks for the column of %s when none suits', (expectedText, header, row) => {
  expect(describeThrownError(() => parseCsvLines(header, row))).toContain(
    `Choose the column that has ${expectedText}`,
  );
});

test.each([
  ['1,30', 5400],
  [',45', 2700],
  ['2,', 7200],
  ['1.5,90', 5400],
  ['2,120', 7200],
])('%s under Hours and Minutes is %i seconds', (cells, actualSec) => {
  const { sessions } = parseCsvLines('Date,Hours,Minutes', `2025-04-20,${cells}`);

  expect(sessions).toMatchObject([{ actualSec }]);
});

test('a German column of weekdays is not the label', () => {
  const [session] = parseCsvLines('Tag;Datum;Minuten', 'Sonntag;20.04.2025;30').sessions;

  expect(session).not.toHaveProperty('label');
});
