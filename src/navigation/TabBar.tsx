import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { FloatingTabBar } from '../ui/FloatingTabBar';

const TABS = [
  { routeName: 'Home', labelKey: 'tabs.home', icon: House },
  { routeName: 'Challenge', labelKey: 'tabs.challenge', icon: Zap },
  { routeName: 'History', labelKey: 'tabs.history', icon: History },
  { routeName: 'Stats', labelKey: 'tabs.stats', icon: ChartColumn },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <FloatingTabBar
      items={TABS.map(({ routeName, labelKey, icon }) => ({
        key: routeName,
        label: t(labelKey),
        icon,
        isSelected: state.routeNames[state.index] === routeName,
        onPress: () => navigation.navigate(routeName),
      }))}
      centerButton={{
        label: t('tabs.scan'),
        icon: ScanLine,
        onPress: () => navigation.navigate('Scanner'),
      }}
    />
  );
}
