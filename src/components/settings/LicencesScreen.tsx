import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import {
  Button,
  FailureNotice,
  Icon,
  ListCard,
  Loading,
  Row,
  Screen,
  SectionTitle,
  TopBar,
} from "@/components/ui";
import { useLoaded } from "@/hooks/useLoaded";
import { useIsCramped } from "@/theme";

import { LibraryGroup } from "./LibraryGroup";

const loadNotices = () => import("./notices");

export function LicencesScreen() {
  const { t } = useTranslation();
  const { value: notices, failure, retry } = useLoaded(loadNotices);
  const placeholder = failure ? <FailureNotice failure="offline" /> : <Loading />;
  return (
    <Screen
      header={<TopBar exit="back" title={t("settings.licences.title")} />}
      footer={failure && <Button label={t("common.retry")} onPress={retry} />}
    >
      {notices ? <Notices works={notices.works} libraries={notices.libraries} /> : placeholder}
    </Screen>
  );
}

function Notices({ works, libraries }: typeof import("./notices")) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  return (
    <>
      <SectionTitle>{t("settings.licences.works")}</SectionTitle>
      <ListCard>
        {works.map(({ use, name, credit, url }) => (
          <Row
            key={name}
            english
            title={name}
            titleVariant={isCramped ? "label" : "strong"}
            detail={`${t(`settings.licences.use.${use}`)}\n${credit}`}
            trailing={
              !isCramped && <Icon name="arrow-up-right-from-square" size={14} color="muted" />
            }
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </ListCard>
      <SectionTitle>{t("settings.licences.libraries")}</SectionTitle>
      <ListCard>
        {libraries.map((group) => (
          <LibraryGroup key={group.licence} {...group} />
        ))}
      </ListCard>
    </>
  );
}
