import { Text, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { useVoiceOverAlert } from '../../components/common/useVoiceOverAlert';
import type { QueryFailure, SqlLocation } from '../../domain/queries/queryError';
import { getTint } from '../../theme/colors';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

interface FailureCardProps {
  failure: QueryFailure;
  onGoToOffset?: (offset: number) => void;
}

function ErrorLine({ location, onPress }: { location: SqlLocation; onPress?: () => void }) {
  const styles = useStyles();
  const { lineNumber, textBefore, markedText, textAfter } = location;
  const content = (
    <>
      <View style={styles.texts}>
        <AppText variant="captionMedium" color="secondaryText">{`Line ${lineNumber}`}</AppText>
        <AppText variant="mono" numberOfLines={3}>
          {textBefore}
          <Text style={styles.markedText}>{markedText}</Text>
          {textAfter}
        </AppText>
      </View>
      {onPress && <Icon name="pencil-outline" size={18} color="secondaryText" />}
    </>
  );
  return onPress ? (
    <Touchable accessibilityHint="Moves the cursor there" onPress={onPress} style={styles.line}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.line}>{content}</View>
  );
}

export function FailureCard({
  failure: { message, detail, hint, location },
  onGoToOffset,
}: FailureCardProps) {
  const styles = useStyles();
  useVoiceOverAlert(message);
  return (
    <Card style={styles.card}>
      <View accessible role="alert" aria-live="polite" style={styles.row}>
        <Icon name="alert-circle-outline" color="danger" />
        <View style={styles.texts}>
          <AppText selectable variant="bodyMedium" color="danger">
            {message}
          </AppText>
          {detail !== null && <AppText color="secondaryText">{detail}</AppText>}
        </View>
      </View>
      {location && (
        <ErrorLine location={location} onPress={onGoToOffset && (() => onGoToOffset(location.offset))} />
      )}
      {hint !== null && (
        <View style={styles.row}>
          <Icon name="lightbulb-outline" color="warning" />
          <AppText style={styles.texts}>{hint}</AppText>
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.iconBox,
    backgroundColor: colors.background,
  },
  markedText: {
    color: colors.danger,
    backgroundColor: getTint(colors.danger),
    textDecorationLine: 'underline',
  },
}));
