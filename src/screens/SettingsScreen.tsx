import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DiffuserDrawing } from "@/components/diffuser/DiffuserDrawing";
import { FailureNotice } from "@/components/FailureNotice";
import { HelpText } from "@/components/HelpText";
import { Hero } from "@/components/Hero";
import { MenuRow } from "@/components/MenuRow";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { SegmentedPicker } from "@/components/SegmentedPicker";
import { SwitchRow } from "@/components/SwitchRow";
import { LANGUAGES, THEME_PREFERENCES } from "@/domain/settings";
import { useSettings } from "@/hooks/app/use-settings";
import { useIsPinEnabled } from "@/hooks/pin/use-pin";
import type { ScreenProps } from "./routes";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation();
  const { settings, hasSaveFailed, actions } = useSettings();
  const isPinEnabled = useIsPinEnabled();

  return (
    <Screen>
      <FailureNotice
        errorCode={hasSaveFailed ? "storageFailed" : null}
        onRetry={() => void actions.updateSettings({})}
      />
      <Section title={t("settings.security")}>
        <View>
          <SwitchRow
            isFirst
            isLast={!isPinEnabled}
            icon="lock-closed-outline"
            label={t("settings.pinLock")}
            isOn={isPinEnabled}
            onPress={() =>
              navigation.navigate("PinSetup", {
                purpose: isPinEnabled ? "remove" : "set",
              })
            }
          />
          {isPinEnabled && (
            <MenuRow
              isLast
              icon="keypad-outline"
              label={t("pin.title.change")}
              onPress={() =>
                navigation.navigate("PinSetup", { purpose: "change" })
              }
            />
          )}
        </View>
        <HelpText>{t("settings.pinHelp")}</HelpText>
      </Section>
      <Section title={t("settings.theme")}>
        <SegmentedPicker
          label={t("settings.theme")}
          options={THEME_PREFERENCES}
          selected={settings.theme}
          getOptionLabel={(theme) => t(`settings.themes.${theme}`)}
          onSelect={(theme) => void actions.updateSettings({ theme })}
        />
      </Section>
      <Section title={t("settings.language")}>
        <SegmentedPicker
          label={t("settings.language")}
          options={LANGUAGES}
          selected={settings.language}
          getOptionLabel={(language) => t(`settings.languages.${language}`)}
          onSelect={(language) => void actions.updateSettings({ language })}
        />
      </Section>
      <Section title={t("settings.information")}>
        <MenuRow
          isFirst
          isLast
          icon="information-circle-outline"
          label={t("settings.about")}
          onPress={() => navigation.navigate("About")}
        />
      </Section>
      <Hero
        isFilling
        illustration={<DiffuserDrawing variant="misting" height={92} />}
        title={t("common.appName")}
        message={t("settings.tagline")}
      />
    </Screen>
  );
}
