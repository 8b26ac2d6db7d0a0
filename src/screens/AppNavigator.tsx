import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { PALETTES, type ColorScheme } from "@/constants/colors";
import { TEXT_VARIANTS } from "@/constants/typography";
import { useTheme } from "@/hooks/app/use-theme";
import { AboutScreen } from "./AboutScreen";
import { AddDiffuserScreen } from "./AddDiffuserScreen";
import { BulkRunScreen } from "./BulkRunScreen";
import { CopyScheduleScreen } from "./CopyScheduleScreen";
import { DiffuserDetailScreen } from "./DiffuserDetailScreen";
import { DiffuserListScreen } from "./DiffuserListScreen";
import { NameDiffuserScreen } from "./NameDiffuserScreen";
import { PinSetupScreen } from "./PinSetupScreen";
import { RefillListScreen } from "./RefillListScreen";
import { RefillScreen } from "./RefillScreen";
import { RenameScreen } from "./RenameScreen";
import type { RouteParams } from "./routes";
import { ScheduleEditorScreen } from "./ScheduleEditorScreen";
import { SettingsScreen } from "./SettingsScreen";

const Stack = createNativeStackNavigator<RouteParams>();

function createNavigationTheme(
  baseTheme: Theme,
  colorScheme: ColorScheme
): Theme {
  const { background, text, border, accentText, danger } =
    PALETTES[colorScheme];
  return {
    ...baseTheme,
    colors: {
      primary: accentText,
      background,
      card: background,
      text,
      border,
      notification: danger,
    },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, "light"),
  dark: createNavigationTheme(DarkTheme, "dark"),
};

export function AppNavigator() {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();

  const screenOptions: NativeStackNavigationOptions = {
    headerShadowVisible: false,
    // On Android a centred title is not native and does not truncate beside the back button.
    headerTitleAlign: Platform.OS === "android" ? "left" : "center",
    headerTintColor: colors.accentText,
    headerTitleStyle: {
      fontFamily: TEXT_VARIANTS.strong.fontFamily,
      fontSize: TEXT_VARIANTS.strong.fontSize,
      fontWeight: "normal",
      color: colors.text,
    },
    headerBackButtonDisplayMode: "minimal",
    // The back menu can pop several screens at once, past the unsaved-edits question.
    headerBackButtonMenuEnabled: false,
    // A swipe from anywhere would take drags that are meant for a slider.
    fullScreenGestureEnabled: false,
  };

  return (
    <NavigationContainer theme={NAVIGATION_THEMES[colorScheme]}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen
          name="DiffuserList"
          component={DiffuserListScreen}
          options={{ title: t("list.title"), headerShown: false }}
        />
        <Stack.Screen
          name="AddDiffuser"
          component={AddDiffuserScreen}
          options={{ title: t("list.add") }}
        />
        <Stack.Screen
          name="NameDiffuser"
          component={NameDiffuserScreen}
          options={{ title: t("naming.title") }}
        />
        <Stack.Screen name="DiffuserDetail" component={DiffuserDetailScreen} />
        <Stack.Screen
          name="ScheduleEditor"
          component={ScheduleEditorScreen}
          options={{ title: t("schedule.title") }}
        />
        <Stack.Screen
          name="CopySchedule"
          component={CopyScheduleScreen}
          options={{ title: t("copy.title") }}
        />
        <Stack.Screen
          name="Refill"
          component={RefillScreen}
          options={{ title: t("refill.title") }}
        />
        <Stack.Screen
          name="Rename"
          component={RenameScreen}
          options={{ title: t("detail.rename") }}
        />
        <Stack.Screen
          name="RefillList"
          component={RefillListScreen}
          options={{ title: t("refillList.title") }}
        />
        <Stack.Screen name="BulkRun" component={BulkRunScreen} />
        <Stack.Screen
          name="Settings"
          component={SettingsScreen}
          options={{ title: t("settings.title") }}
        />
        <Stack.Screen
          name="PinSetup"
          component={PinSetupScreen}
          options={({ route }) => ({
            title: t(`pin.title.${route.params.purpose}`),
          })}
        />
        <Stack.Screen
          name="About"
          component={AboutScreen}
          options={{ title: t("about.title") }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
