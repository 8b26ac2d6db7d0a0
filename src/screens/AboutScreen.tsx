import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { DiffuserDrawing } from "@/components/diffuser/DiffuserDrawing";
import { getGroupPosition, GroupedRow } from "@/components/GroupedRow";
import { HelpText } from "@/components/HelpText";
import { Hero } from "@/components/Hero";
import { RowContent } from "@/components/RowContent";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { ThemedText } from "@/components/ThemedText";
import { getModelProfile, MODEL_CODES } from "@/domain/model-profiles";
import { useSystem } from "@/hooks/app/use-system";

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion } = useSystem();

  return (
    <Screen>
      <Hero
        illustration={<DiffuserDrawing variant="misting" height={110} />}
        title={t("common.appName")}
        message={t("about.version", { version: appVersion })}
      />
      <Section title={t("about.models")}>
        <View>
          {MODEL_CODES.map(getModelProfile).map(
            ({ displayName, tankCount }, index) => (
              <GroupedRow
                key={displayName}
                {...getGroupPosition(index, MODEL_CODES.length)}
              >
                <RowContent
                  label={displayName}
                  trailingText={t("about.tankCount", { count: tankCount })}
                />
              </GroupedRow>
            )
          )}
        </View>
        <HelpText>{t("about.independence")}</HelpText>
      </Section>
      <Section title={t("about.privacy")}>
        <Card>
          <ThemedText>{t("about.privacyMessage")}</ThemedText>
        </Card>
      </Section>
    </Screen>
  );
}
