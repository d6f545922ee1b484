import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  Chip,
  IconBadge,
  ListCard,
  Message,
  Notice,
  Screen,
  Text,
  TextField,
  TopBar,
} from "@/components/ui";
import { matchesSearch } from "@/rules/editing/search";
import { addUnit } from "@/state/editor/additions";
import { selectDrafts, selectFetchFailure, selectStories } from "@/state/editor/selectors";
import { useAppDispatch, useAppSelector } from "@/state/hooks";

import { SaveNotice } from "../frame/Saving";
import { NoUploadsNotice } from "../media/NoUploadsNotice";
import type { EditorScreenProps } from "../routes";

import { DraftRow } from "./DraftRow";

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
  const create = () => navigation.navigate("EditorUnit", { unitId: dispatch(addUnit()) });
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
      <DraftsByStory search={search} />
    </Screen>
  );
}

function DraftsByStory({ search }: { search: string }) {
  const { t } = useTranslation();
  const stories = useAppSelector(selectStories);
  const all = useAppSelector(selectDrafts);
  const drafts = all.filter((draft) => matchesSearch(draft, search));
  if (drafts.length === 0) {
    const reason = all.length === 0 ? "empty" : "noMatch";
    return (
      <Message
        picture={<IconBadge icon={reason === "empty" ? "pen" : "magnifying-glass"} size={96} />}
        title={t(`editor.units.${reason}.title`)}
        message={t(`editor.units.${reason}.message`)}
      />
    );
  }
  return [...new Set(drafts.map((draft) => draft.story_id))].map((storyId) => (
    <Fragment key={storyId}>
      <Text variant="eyebrow" color="accent" role="heading">
        {stories.find(({ id }) => id === storyId)?.title || t("editor.untitled")}
      </Text>
      <ListCard>
        {drafts.map(({ id, story_id }) => story_id === storyId && <DraftRow key={id} id={id} />)}
      </ListCard>
    </Fragment>
  ));
}
