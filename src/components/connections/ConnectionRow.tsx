import { View } from 'react-native';
import type { Connection } from '../../store/records/connections';
import { createThemedStyles } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { IconBox } from '../common/IconBox';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { StatusDot } from '../common/StatusDot';
import { SwipeableRow } from '../common/SwipeableRow';
import { STATUS_TEXT } from './statusText';

interface ConnectionRowProps {
  connection: Connection;
  isActive: boolean;
  isLocked: boolean;
  onPress: () => void;
  onOpenMenu: () => void;
  onRename: () => void;
  onDelete: () => void;
}

export function ConnectionRow({
  connection,
  isActive,
  isLocked,
  onPress,
  onOpenMenu,
  onRename,
  onDelete,
}: ConnectionRowProps) {
  const styles = useStyles();
  const status = STATUS_TEXT[connection.status];
  return (
    <SwipeableRow
      actions={[
        { label: 'Edit label', icon: 'pencil-outline', tone: 'blue', onPress: onRename },
        { label: 'Delete', icon: 'trash-can-outline', tone: 'danger', onPress: onDelete },
      ]}
    >
      {accessibilityProps => (
        <ListRow
          {...accessibilityProps}
          role="radio"
          aria-checked={isActive}
          aria-label={`${connection.label}, ${status.label}${isLocked ? ', locked' : ''}`}
          title={connection.label}
          subtitle={[status.label, connection.projectName, connection.region].filter(Boolean).join(' · ')}
          subtitleLineCount={1}
          leading={
            <View>
              <IconBox icon="database" tone={isActive ? 'accent' : 'secondaryText'} />
              <View style={styles.dotRing}>
                <StatusDot tone={status.tone} />
              </View>
            </View>
          }
          trailing={
            <>
              {isActive && <Icon name="check-circle" size={22} color="accent" />}
              {isLocked && <Badge label="Pro" icon="lock" />}
            </>
          }
          actions={
            <IconButton
              icon="dots-horizontal"
              label={`Options for ${connection.label}`}
              variant="plain"
              color="secondaryText"
              onPress={onOpenMenu}
            />
          }
          onPress={onPress}
        />
      )}
    </SwipeableRow>
  );
}

const useStyles = createThemedStyles(colors => ({
  dotRing: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
