// What a case holds, what people type to find it, and what must not find it. The server and the device are both held to these.
export const ANYWHERE = [
  ['SN4471920385', ['4471920385', '0385', '7192', 'sn 4471'], ['385', '4471920386']],
  ['PO20270458', ['20270458']],
  ['WO-000731', ['731', 'wo731', 'WO-731', 'wo000731', '0731'], ['732']],
  ['TK-64', ['TK-00064', 'tk64'], ['TK-0006']],
  ['Call 0176 123 456 78', ['017612345678', '0176-12345678', '(0176) 123', '45678', '17612345678']],
  ['Ring 030555123999', ['030 555 123 999', 'ring 030/555123999']],
  ['Tél. 06.11.22.33.44', ['0611223344', '06 11 22 33 44']],
  ['AB-1234-X', ['AB1234X', 'ab 1234 x']],
  ['CD5678', ['CD-5678', 'cd 5678']],
  ['EF 9012', ['EF9012']],
  ['O’Connor', ['OConnor', "o'connor", 'connor']],
  ['OBrien', ["O'Brien", 'O’Brien']],
  ['۹۸۷', ['987', '٩٨٧']],
  ['کولر', ['كولر']],
  ['ポンプ', ['ぽんぷ', 'ﾎﾟﾝ']],
  ['Müller', ['Mueller', 'muller', 'MÜLL']],
  ['Koehler', ['Köhler']],
  ['Reads 8.6 bar', ['8.6', 'bar'], ['86']],
];

/** Only in titles, locations, references, captions and file names. */
export const IN_NAMES = [
  ['Wasserpumpe', ['pumpe'], ['mpe']],
  ['heatsink', ['sink']],
  ['المضخة', ['مضخة']],
];
