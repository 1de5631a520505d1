import { BottomSheet } from './BottomSheet';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

/** A sheet of actions. Choosing one closes the sheet, then runs it. */
export function ActionSheet({ visible, title, onClose, actions }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <BottomSheet visible={visible} title={title} onClose={onClose}>
      <ListCard>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            subtitle={action.subtitle}
            color={action.destructive ? 'error' : undefined}
            onPress={() => runAction(action)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
