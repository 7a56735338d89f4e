import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Plus from 'lucide-react-native/icons/plus';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MODES } from '../../common/records/enums';
import { AppText } from '../components/ui/AppText';
import { MenuSheet } from '../components/ui/MenuSheet';
import { Touchable } from '../components/ui/Touchable';
import { MODE_ICONS } from '../constants/modeIcons';
import { applyOpacity, colors, radii } from '../constants/theme';
import { useAccent } from '../hooks/useAccent';
import { useDevice } from '../hooks/useDevice';
import { useOpenEditor } from '../hooks/listings/useOpenEditor';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import type { TabRoutes } from '../types/navigation';

const FADE_COLORS = [applyOpacity(colors.background, 0), colors.background, colors.background];

/** A screen hides the bar with the `tabBarStyle: { display: 'none' }` option. */
export function FloatingTabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { GradientView } = useDevice().views;
  const { height, bottomOffset } = useTabBarLayout();
  const openEditor = useOpenEditor();
  const [isModeMenuVisible, setIsModeMenuVisible] = useState(false);
  const focusedRoute = state.routes[state.index];
  const focusedMode = MODES.find(mode => mode === focusedRoute.name);
  const accent = useAccent(focusedMode);

  if (descriptors[focusedRoute.key].options.tabBarStyle) return null;

  const tabs = state.routes.map(route => {
    const name = route.name as keyof TabRoutes;
    const isFocused = route === focusedRoute;
    const label = name === 'settings' ? t('common.settings') : t(`modes.${name}`);
    const Icon = name === 'settings' ? Settings2 : MODE_ICONS[name];
    const color = isFocused ? accent.color : colors.secondaryText;
    const handlePress = () => {
      // Pressing the focused tab scrolls its list to the top, by way of this event.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      navigation.navigate(name);
    };
    return (
      <Touchable
        key={name}
        role="tab"
        label={label}
        aria-selected={isFocused}
        onPress={handlePress}
        style={styles.tab}
      >
        <Icon size={21} color={color} />
        <AppText variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {label}
        </AppText>
      </Touchable>
    );
  });

  return (
    <View style={[styles.container, { paddingBottom: bottomOffset }]}>
      <View style={styles.fade}>
        <GradientView colors={FADE_COLORS} style={StyleSheet.absoluteFill} />
      </View>
      <View role="tablist" style={[styles.bar, { height }]}>
        {tabs.slice(0, 2)}
        <Touchable
          label={focusedMode ? t(`list.addListing.${focusedMode}`) : t('list.addAny')}
          onPress={() => (focusedMode ? openEditor(focusedMode) : setIsModeMenuVisible(true))}
          style={[
            styles.addButton,
            { backgroundColor: accent.color, boxShadow: `0 4px 20px ${accent.border}` },
          ]}
        >
          <Plus size={24} strokeWidth={2.5} color={colors.textOnAccent} />
        </Touchable>
        {tabs.slice(2)}
      </View>
      <MenuSheet
        isVisible={isModeMenuVisible}
        title={t('list.addAny')}
        items={MODES.map(mode => ({
          label: t(`list.addListing.${mode}`),
          icon: MODE_ICONS[mode],
          onPress: () => openEditor(mode),
        }))}
        onClose={() => setIsModeMenuVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: 20,
    paddingHorizontal: 10,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', gap: 3 },
  addButton: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 6,
    borderRadius: radii.full,
  },
});
