import { useMemo } from 'react';

import { fontFamily } from '../../theme/tokens';
import type { GridCell, GridColumn } from '../../types/grid';
import { formatJsonLines } from '../../utils/formatJson';
import { AppText } from '../common/AppText';
import { JsonLinesText } from '../json/JsonText';
import { getCellDisplay } from './cellText';
import { listIndexes } from './gridWindow';

// iOS leaves a text view blank once it is taller than the largest texture, so long values are drawn in blocks.
const JSON_BLOCK_LINE_COUNT = 50;
/** Up to 2,000 characters, ending at a line break where there is one. */
const TEXT_BLOCK_PATTERN = /[\s\S]{1,2000}(?=\n|$)|[\s\S]{1,2000}/gu;
const PLACEHOLDER_STYLE = { fontFamily: fontFamily.monoItalic };

function JsonValue({ text }: { text: string }) {
  const lines = useMemo(() => formatJsonLines(text), [text]);
  return listIndexes({ start: 0, end: Math.ceil(lines.length / JSON_BLOCK_LINE_COUNT) }).map(index => (
    <JsonLinesText
      key={index}
      lines={lines.slice(index * JSON_BLOCK_LINE_COUNT, (index + 1) * JSON_BLOCK_LINE_COUNT)}
    />
  ));
}

/** The whole text of a cell. */
export function CellValue({ column, cell }: { column: GridColumn; cell: GridCell }) {
  const display = getCellDisplay(cell);
  if (cell.text === null || display.isPlaceholder) {
    return (
      <AppText variant="mono" color="secondaryText" style={PLACEHOLDER_STYLE}>
        {display.text}
      </AppText>
    );
  }
  if (column.typeName === 'json' || column.typeName === 'jsonb') {
    return <JsonValue text={cell.text} />;
  }
  return cell.text.match(TEXT_BLOCK_PATTERN)?.map((block, index) => (
    <AppText key={index} variant="mono" selectable>
      {index === 0 ? block : block.replace(/^\n/, '')}
    </AppText>
  ));
}
