import { memo, useMemo } from 'react';
import { Text } from 'react-native';
import { highlightSqlLines, type HighlightSpan } from '../../sql/userSql/highlighting';
import { createThemedStyles } from '../../theme/theme';
import { AppText, type AppTextProps } from '../common/AppText';

interface SqlLineProps {
  spans: HighlightSpan[];
}

function hasEqualSpans(previous: SqlLineProps, next: SqlLineProps): boolean {
  return (
    previous.spans.length === next.spans.length &&
    previous.spans.every(
      ({ kind, text }, index) => kind === next.spans[index]?.kind && text === next.spans[index].text,
    )
  );
}

// Memoised so that a keystroke in a long query renders only the line that it changed.
const SqlLine = memo(function SqlLineSpans({ spans }: SqlLineProps) {
  const styles = useStyles();
  return spans.map(({ kind, text }, index) =>
    kind === 'plain' ? (
      text
    ) : (
      <Text key={index} style={styles[kind]}>
        {text}
      </Text>
    ),
  );
}, hasEqualSpans);

interface SqlTextProps extends Omit<AppTextProps, 'children'> {
  sql: string;
}

/** Read-only SQL with syntax highlighting. */
export function SqlText({ sql, variant = 'mono', ...textProps }: SqlTextProps) {
  const lines = useMemo(() => highlightSqlLines(sql), [sql]);
  return (
    <AppText variant={variant} {...textProps}>
      {lines.map((spans, index) => (
        <SqlLine key={index} spans={spans} />
      ))}
    </AppText>
  );
}

const useStyles = createThemedStyles(colors => ({
  keyword: { color: colors.violet },
  string: { color: colors.accent },
  number: { color: colors.blue },
  comment: { color: colors.secondaryText },
}));
