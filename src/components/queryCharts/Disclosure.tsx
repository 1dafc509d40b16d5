import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/theme';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface DisclosureProps {
  label: string;
  icon: IconName;
  /** Keeps the content in view, such as while it has an error. */
  isForcedOpen?: boolean;
  children: ReactNode;
}

export function Disclosure({ label, icon, isForcedOpen = false, children }: DisclosureProps) {
  const styles = useStyles();
  const [isOpened, setIsOpened] = useState(false);
  const isExpanded = isOpened || isForcedOpen;
  return (
    <View style={styles.disclosure}>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsOpened(!isOpened)}
        style={styles.header}
      >
        <Icon name={icon} size={18} color="secondaryText" />
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  disclosure: { borderTopWidth: 1, borderColor: colors.border },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
  label: { flex: 1 },
  content: { gap: spacing.md, paddingBottom: spacing.sm },
}));
