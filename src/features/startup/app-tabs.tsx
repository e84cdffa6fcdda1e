import { Tabs } from 'expo-router/js-tabs';
import Activity from 'lucide-react-native/icons/activity';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import PanelTop from 'lucide-react-native/icons/panel-top';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';

import { TabBarHidden } from '@/components/ui/tab-bar-shift';
import { TabCapsule } from '@/components/ui/tab-capsule';

import { withFocus } from './focus-layout';

const TABS = [
  { name: 'index', icon: Activity },
  { name: 'status-bar', icon: PanelTop },
  { name: 'widgets', icon: LayoutGrid },
  { name: 'settings', icon: Settings },
] as const;

export function AppTabs() {
  const { t } = useTranslation();
  const hidden = useSharedValue(false);
  const tabs = TABS.map((tab) => ({ ...tab, label: t(`common.tabs.${tab.name}`) }));
  return (
    <TabBarHidden value={hidden}>
      <Tabs
        screenLayout={withFocus}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        screenListeners={{ focus: () => hidden.set(false) }}
        tabBar={({ state, navigation }) => (
          <TabCapsule
            tabs={tabs}
            current={state.routes[state.index]?.name}
            onChoose={(name) => navigation.navigate(name)}
          />
        )}
      />
    </TabBarHidden>
  );
}
