import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  Chevron,
  IconBadge,
  ListCard,
  Row,
  Screen,
  Sheet,
  Text,
  TopBar,
} from "@/components/ui";
import type { OwnedStory } from "@/data/catalog";
import { addStory } from "@/state/editor/additions";
import { deleteRecord } from "@/state/editor/deleting";
import { edit } from "@/state/editor/edits";
import { selectDrafts, selectIsMine, selectStories } from "@/state/editor/selectors";
import { useAppDispatch, useAppSelector } from "@/state/hooks";
import { Theme } from "@/theme";

import { DeleteRow } from "../form/DeleteRow";
import { Field, NumberField } from "../form/Field";
import { useLiveForm } from "../form/useLiveForm";
import { Conflicts } from "../frame/Conflicts";
import { SaveNotice } from "../frame/Saving";

const useUnitCount = (storyId: string) =>
  useAppSelector((state) => selectDrafts(state).filter((each) => each.story_id === storyId).length);

export function StoriesScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const stories = useAppSelector(selectStories);
  const [openId, setOpenId] = useState<string>();
  const open = stories.find(({ id }) => id === openId);
  const create = () => setOpenId(dispatch(addStory()));
  return (
    <Screen
      inTabs
      header={<TopBar exit="back" title={t("editor.stories.title")} />}
      footer={<Button icon="plus" label={t("editor.stories.add")} onPress={create} />}
    >
      <SaveNotice />
      {stories.map(({ id }) => (
        <Conflicts key={id} address={{ kind: "stories", id }} />
      ))}
      <Text color="muted">{t("editor.stories.intro")}</Text>
      <ListCard>
        {stories.map((story) => (
          <StoryRow key={story.id} story={story} onOpen={() => setOpenId(story.id)} />
        ))}
      </ListCard>
      {open && <StorySheet story={open} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}

function StoryRow({ story, onOpen }: { story: OwnedStory; onOpen: () => void }) {
  const { t } = useTranslation();
  const units = t("editor.stories.units", { count: useUnitCount(story.id) });
  const isMine = useAppSelector((state) => selectIsMine(state, { kind: "stories", id: story.id }));
  return (
    <Theme storyOrder={story.order}>
      <Row
        title={`${story.order}. ${story.title || t("editor.untitled")}`}
        detail={isMine ? units : `${units} · ${t("editor.readOnly.title")}`}
        leading={<IconBadge icon="book-open" size={40} />}
        trailing={isMine && <Chevron />}
        onPress={isMine ? onOpen : undefined}
      />
    </Theme>
  );
}

function StorySheet({ story, onClose }: { story: OwnedStory; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const address = { kind: "stories", id: story.id } as const;
  const isUnused = useUnitCount(story.id) === 0;
  const control = useLiveForm(story, (typed) =>
    dispatch(edit(address, (now) => ({ ...now, ...typed }))),
  );
  return (
    <Sheet
      title={t("editor.field.story_id")}
      onClose={onClose}
      footer={<Button label={t("editor.done")} onPress={onClose} />}
    >
      <Field control={control} name="title" />
      <NumberField control={control} name="order" hint={t("editor.stories.orderHint")} />
      {isUnused && (
        <DeleteRow
          label={t("editor.stories.delete")}
          question={t("editor.stories.deleteQuestion")}
          warning={t("editor.forGood")}
          onDelete={() => dispatch(deleteRecord(address))}
        />
      )}
    </Sheet>
  );
}
