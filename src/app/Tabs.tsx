import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CourseMapScreen } from "@/components/course-map/CourseMapScreen";
import { EDITOR_STORY_ORDER, EditorTab } from "@/components/editor/EditorTab";
import { Icon, type IconName } from "@/components/ui";
import { useAppSelector } from "@/state/hooks";
import { selectIsEditor } from "@/state/session/selectors";
import { fonts, size, Theme, useColors, useLook } from "@/theme";
import { colorsFor } from "@/theme/colors";

import { later } from "./later";
import type { TabRoutes } from "./routes";
import { screenLayout } from "./screenLayout";

const Tab = createBottomTabNavigator<TabRoutes>();

const tab = (title: string, icon: IconName, storyOrder?: number) => ({
  title,
  tabBarIcon: ({ focused }: { focused: boolean }) => (
    <Theme storyOrder={storyOrder}>
      <Icon name={icon} size={20} color={focused ? "meter" : "muted"} />
    </Theme>
  ),
});

const tabBar = (props: BottomTabBarProps) => (
  <View role="navigation">
    <BottomTabBar {...props} />
  </View>
);

export function Tabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const editorColors = colorsFor({ ...useLook(), storyOrder: EDITOR_STORY_ORDER });
  const isEditor = useAppSelector(selectIsEditor);
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: "below-icon",
        tabBarActiveTintColor: colors.meter,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: { fontFamily: fonts.strong, fontWeight: "normal", fontSize: 12 },
        tabBarStyle: {
          height: size.button + bottom,
          width: "100%",
          maxWidth: size.column,
          alignSelf: "center",
          backgroundColor: colors.card,
          borderColor: colors.track,
        },
      }}
    >
      <Tab.Screen
        name="Course"
        component={CourseMapScreen}
        options={tab(t("common.tabs.course"), "route")}
      />
      <Tab.Screen
        name="Cast"
        getComponent={later("CastScreen")}
        options={tab(t("common.tabs.cast"), "user-group")}
      />
      <Tab.Screen
        name="Settings"
        getComponent={later("SettingsScreen")}
        options={tab(t("common.tabs.settings"), "gear")}
      />
      {isEditor && (
        <Tab.Screen
          name="Editor"
          component={EditorTab}
          options={{
            ...tab(t("common.tabs.editor"), "pen", EDITOR_STORY_ORDER),
            tabBarActiveTintColor: editorColors.meter,
          }}
        />
      )}
    </Tab.Navigator>
  );
}
