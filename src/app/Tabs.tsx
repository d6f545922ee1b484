import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CastScreen } from "@/components/cast/CastScreen";
import { CourseMapScreen } from "@/components/course-map/CourseMapScreen";
import { Icon, type IconName } from "@/components/ui";
import { fonts, size, useColors } from "@/theme";

import type { TabRoutes } from "./routes";

const Tab = createBottomTabNavigator<TabRoutes>();

const tab = (title: string, icon: IconName) => ({
  title,
  tabBarIcon: ({ focused }: { focused: boolean }) => (
    <Icon name={icon} size={20} color={focused ? "meter" : "muted"} />
  ),
});

export function Tabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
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
        getComponent={() => CourseMapScreen}
        options={tab(t("common.tabs.course"), "route")}
      />
      <Tab.Screen
        name="Cast"
        getComponent={() => CastScreen}
        options={tab(t("common.tabs.cast"), "user-group")}
      />
    </Tab.Navigator>
  );
}
