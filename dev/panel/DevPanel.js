import { useStore } from 'zustand';
import { Icon } from '../../src/components/Icon';
import { DevRow } from './DevRow';
import { DevSheet } from './DevSheet';

export function openDevPanel(devContext) {
  return devContext.showOverlay((close) => <DevPanel devContext={devContext} onClose={close} />);
}

function DevPanel({ devContext, onClose }) {
  const { switches, actions } = useStore(devContext.store);

  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <DevSheet title="Dev panel" onClose={onClose}>
      {Object.entries(switches)
        .sort(([, left], [, right]) => left.label.localeCompare(right.label))
        .map(([key, { label, isOn }]) => (
          <DevRow
            key={key}
            role="switch"
            aria-checked={isOn}
            title={label}
            trailing={<Icon name={isOn ? 'checkbox' : 'square-outline'} size={24} color="accent" />}
            onPress={() => devContext.setSwitch(key, !isOn)}
          />
        ))}
      {actions.map((action) => (
        <DevRow key={action.label} title={action.label} onPress={() => runAction(action)} />
      ))}
    </DevSheet>
  );
}
