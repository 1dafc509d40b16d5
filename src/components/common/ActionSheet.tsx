import type { Tone } from '../../theme/colors';
import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  /** 'danger' also colours the label. */
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  actions: readonly SheetAction[];
}

/** A menu that closes when an action is chosen. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map(action => (
          <ListRow
            key={action.label}
            aria-label={action.label}
            accessibilityHint={action.description}
            title={action.label}
            titleColor={action.tone === 'danger' ? 'danger' : 'text'}
            subtitle={action.description}
            icon={action.icon}
            tone={action.tone}
            disabled={action.disabled}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
