import { ENCODING_LABELS } from '@teamcase/domain/imports';
import { Stack } from '../../components/Layout';
import SelectField from '../../components/SelectField';

const LAST_OFFERED_ROW = 30;
const HEADER_ROWS = Array.from({ length: LAST_OFFERED_ROW }, (_, index) => ({ value: index + 1, label: `Row ${index + 1}` }));

// Each of these choices changes the headings, so what was said about the old ones goes.
const FRESH_COLUMNS = { mapping: undefined, extraColumns: undefined, dateOrder: undefined };

/** How to read the file: its encoding, its sheet and the row of its headings. */
export default function FileChoices({ preview, choices, choose }) {
  const { encodings, sheets, sheet, headerRow } = { ...preview, ...choices };
  return (
    <Stack gap={16}>
      {encodings && (
        <SelectField
          label="Text encoding"
          hint="This file is not saved as UTF-8. Choose the line that reads correctly."
          options={encodings.map(({ encoding, sample }) => ({ value: encoding, label: ENCODING_LABELS[encoding], description: sample }))}
          value={choices.encoding}
          onChange={(encoding) => choose({ ...FRESH_COLUMNS, encoding })}
        />
      )}
      {sheets.length > 1 && (
        <SelectField
          label="Sheet"
          hint="One sheet is imported at a time."
          options={sheets.map((name) => ({ value: name, label: name }))}
          value={sheet}
          onChange={(name) => choose({ ...FRESH_COLUMNS, headerRow: undefined, sheet: name })}
        />
      )}
      <SelectField
        label="Headings are in"
        placeholder={`Row ${preview.headerRow}`}
        options={HEADER_ROWS}
        value={headerRow}
        onChange={(row) => choose({ ...FRESH_COLUMNS, headerRow: row })}
      />
    </Stack>
  );
}
