import { addDaysToDay, listDays } from '@palmtill/domain';
import { DevRow } from '../panel/DevRow';
import { DevSheet } from '../panel/DevSheet';

const OFFERED_DAY_COUNT = 120;

/** Replaces the native calendar with a list of recent days. */
export function createFakeDatePicker(devContext) {
  function DayPicker({ label, maximumDay, onChange, renderButton }) {
    async function openDialog() {
      const days = listDays({
        from: addDaysToDay(maximumDay, -OFFERED_DAY_COUNT),
        to: maximumDay,
      }).reverse();
      const pickedDay = await devContext.showOverlay((close) => (
        <DevSheet title={label} onClose={() => close(null)}>
          {days.map((day) => (
            <DevRow key={day} title={day} onPress={() => close(day)} />
          ))}
        </DevSheet>
      ));
      if (pickedDay) onChange(pickedDay);
    }

    return renderButton(openDialog);
  }

  return { DayPicker };
}
