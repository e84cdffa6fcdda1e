import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Note } from '@/components/ui/txt';
import { componentOf, COMPONENTS } from '@/features/status-bar/components';
import { visibleItems } from '@/features/status-bar/items';
import { labelOf, lackOf } from '@/features/status-bar/status-view';
import type { WidgetSize } from '@/widgets/face';

import { fits, TILE_COUNT } from './choices';

interface Props {
  size: WidgetSize;
  picked: string[];
  onPick: (keys: string[]) => void;
  onClose: () => void;
}

/** What this device can report, with the single fans and accessories that the status bar shows. */
function optionsFor(size: WidgetSize, picked: string[]) {
  const keys = new Set([...[...COMPONENTS, ...visibleItems()].map(({ key }) => key), ...picked]);
  return [...keys]
    .flatMap((key) => componentOf(key) ?? [])
    .filter((component) => fits(size, component))
    .filter((component) => picked.includes(component.key) || lackOf(component) !== 'unavailable')
    .map((component) => ({ value: component.key, label: labelOf(component), icon: component.icon }));
}

export function MetricPicker({ size, picked, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const title = t(`widgets.metrics.${size}`);
  const options = optionsFor(size, picked);
  const finish = (keys: string[]) => {
    onPick(keys);
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Button label={t('widgets.follow')} onPress={() => finish([])} />
      {TILE_COUNT[size] === 1 ? (
        <Chips label={title} options={options} value={picked[0]} onChange={(key) => finish([key])} />
      ) : (
        <View>
          <Note>{t('widgets.pickFour')}</Note>
          {options.map(({ value: key, label, icon }) => (
            <SwitchRow
              key={key}
              label={label}
              icon={icon}
              value={picked.includes(key)}
              disabled={!picked.includes(key) && picked.length >= TILE_COUNT[size]}
              onChange={(isOn) => onPick(isOn ? [...picked, key] : picked.filter((other) => other !== key))}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
