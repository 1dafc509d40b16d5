import { Fragment, useMemo } from 'react';
import { Text } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { formatJsonLines, type JsonLine } from '../../utils/formatJson';
import { AppText } from '../common/AppText';

export function JsonLinesText({ lines }: { lines: JsonLine[] }) {
  const styles = useStyles();
  return (
    <AppText variant="mono">
      {lines.map((line, lineIndex) => (
        <Fragment key={lineIndex}>
          {lineIndex > 0 && '\n'}
          {line.map(({ kind, text }, tokenIndex) =>
            kind === 'plain' ? (
              text
            ) : (
              <Text key={tokenIndex} style={styles[kind]}>
                {text}
              </Text>
            ),
          )}
        </Fragment>
      ))}
    </AppText>
  );
}

/** Indented, highlighted JSON as one text element. Use JsonList for a long document. */
export function JsonText({ text }: { text: string }) {
  const lines = useMemo(() => formatJsonLines(text), [text]);
  return <JsonLinesText lines={lines} />;
}

const useStyles = createThemedStyles(colors => ({
  key: { color: colors.blue },
  string: { color: colors.warning },
  number: { color: colors.text },
  literal: { color: colors.violet },
}));
