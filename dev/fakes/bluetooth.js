import { PaperSheet } from '../printer/PaperSheet';
import { interpretEscPos } from '../printer/interpretEscPos';
import { createVirtualBluetooth } from '../printer/virtualBluetooth';

const LATENCY_MS = 500;

const SWITCH_LABELS_BY_CONDITION = {
  isOff: 'Bluetooth off',
  isDenied: 'Bluetooth permission denied',
  isAbsent: 'Printer absent',
  disconnectsMidJob: 'Printer disconnects mid-job',
  hasSmallBuffer: 'Printer has a small buffer',
};

/** Connects the virtual printer, which has a Big5 font, to the dev panel. */
export function createFakeBluetooth(devContext) {
  const bluetooth = createVirtualBluetooth({ latencyMs: LATENCY_MS });

  for (const [condition, label] of Object.entries(SWITCH_LABELS_BY_CONDITION)) {
    const devSwitch = devContext.addSwitch({ key: `bluetooth.${condition}`, label });
    const applySwitch = () => bluetooth.setConditions({ [condition]: devSwitch.isOn() });
    devSwitch.subscribe(applySwitch);
    applySwitch();
  }

  function showPaper() {
    const slips = interpretEscPos(bluetooth.receivedBytes, 'big5');
    devContext.showOverlay((close) => <PaperSheet slips={slips} onClose={close} />);
  }

  devContext.addAction({ label: 'Printed paper', onPress: showPaper });
  return bluetooth;
}
