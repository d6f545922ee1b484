import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Chip, Notice, Screen, TextField, TopBar } from "@/components/ui";
import { addUnit } from "@/state/editor/additions";
import { selectFetchFailure } from "@/state/editor/selectors";
import { useAppDispatch, useAppSelector } from "@/state/hooks";

import { SaveNotice } from "../frame/Saving";
import { NoUploadsNotice } from "../media/NoUploadsNotice";
import type { EditorScreenProps } from "../routes";

import { DraftList } from "./DraftList";

export function UnitListScreen({ navigation }: EditorScreenProps<"EditorUnits">) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOutOfDate = useAppSelector((state) => selectFetchFailure(state) !== null);
  const [search, setSearch] = useState("");
  const stories = (
    <Chip
      tone="link"
      icon="book-open"
      label={t("editor.stories.title")}
      onPress={() => navigation.navigate("EditorStories")}
    />
  );
  // The second tap of a double tap finds this screen already left.
  const create = () =>
    navigation.isFocused() && navigation.navigate("EditorUnit", { unitId: dispatch(addUnit()) });
  return (
    <Screen
      inTabs
      header={<TopBar title={t("common.tabs.editor")} actions={stories} />}
      footer={<Button icon="plus" label={t("editor.units.add")} onPress={create} />}
    >
      <NoUploadsNotice />
      <SaveNotice />
      {isOutOfDate && <Notice kind="waiting" message={t("editor.units.outOfDate")} />}
      <TextField
        labelHidden
        role="searchbox"
        inputMode="search"
        autoCorrect={false}
        label={t("editor.units.search")}
        placeholder={t("editor.units.search")}
        value={search}
        onChangeText={setSearch}
      />
      <DraftList search={search} />
    </Screen>
  );
}
