import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveConnection } from '../../hooks/useConnections';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { HeaderRow } from '../common/ScreenHeader';
import { Sheet } from '../common/Sheet';
import { StatusDot } from '../common/StatusDot';
import { Touchable } from '../common/Touchable';
import { ConnectionList } from './ConnectionList';
import type { StatusText } from './statusText';

interface SwitcherHeaderProps {
  title: string;
  status: StatusText;
  statusLine: ReactNode;
  /** The line that names the project gets the chevron. */
  chevronLine: 'title' | 'status';
  actions?: ReactNode;
}

/** A tab's header. Pressing its text opens the connection switcher. */
export function SwitcherHeader({ title, status, statusLine, chevronLine, actions }: SwitcherHeaderProps) {
  const { label } = useActiveConnection();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const closeSwitcher = () => setIsSwitcherOpen(false);

  return (
    <HeaderRow>
      <Touchable
        aria-label={`Switch project. ${label}, ${status.label}`}
        onPress={() => setIsSwitcherOpen(true)}
        style={styles.target}
      >
        <View style={styles.line}>
          <AppText role="heading" variant="title" numberOfLines={1} style={styles.text}>
            {title}
          </AppText>
          {chevronLine === 'title' && <Icon name="chevron-down" color="secondaryText" />}
        </View>
        <View style={styles.line}>
          <StatusDot tone={status.tone} />
          <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.statusText}>
            {statusLine}
          </AppText>
          {chevronLine === 'status' && <Icon name="chevron-down" size={14} color="secondaryText" />}
        </View>
      </Touchable>
      {actions}
      <Sheet title="Projects" isOpen={isSwitcherOpen} onClose={closeSwitcher}>
        <ConnectionList onLeave={closeSwitcher} />
      </Sheet>
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
  statusText: { flexShrink: 1, marginLeft: 2 },
});
