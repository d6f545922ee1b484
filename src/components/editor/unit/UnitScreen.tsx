import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ScrollView } from "react-native";

import { FailureNotice, IconButton, Notice } from "@/components/ui";
import type { Draft } from "@/data/unit";
import { deleteUnit } from "@/state/editor/deleting";
import { refreshDraft } from "@/state/editor/fetching";
import { useAppDispatch } from "@/state/hooks";

import { DeleteRow } from "../form/DeleteRow";
import { EditorScreen } from "../frame/EditorScreen";
import { WithDraft } from "../frame/WithMaterial";
import { useEditorNavigation, type EditorScreenProps } from "../routes";

import { LineList } from "./LineList";
import { PreviewWindow } from "./PreviewWindow";
import { Refusal } from "./Refusal";
import { UnitCard } from "./UnitCard";
import { UnitLinks } from "./UnitLinks";
import { useRelease } from "./useRelease";

export function UnitScreen({ route }: EditorScreenProps<"EditorUnit">) {
  const { unitId } = route.params;
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => void dispatch(refreshDraft(unitId)), [dispatch, unitId]));
  return <WithDraft unitId={unitId}>{(draft) => <UnitForm draft={draft} />}</WithDraft>;
}

function UnitForm({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useEditorNavigation();
  const release = useRelease(draft);
  const scroller = useRef<ScrollView>(null);
  const isPreviewing = release.action === "preview";

  /** What comes of it is told at the top. */
  function preview() {
    scroller.current?.scrollTo({ y: 0, animated: false });
    void release.run("preview");
  }

  async function remove() {
    await dispatch(deleteUnit(draft.id));
    if (navigation.isFocused()) navigation.popTo("EditorUnits");
  }

  return (
    // The preview brings a main landmark of its own.
    <View aria-hidden={!!release.preview} style={styles.fill}>
      <EditorScreen
        address={{ kind: "drafts", id: draft.id }}
        title={t("editor.unit.title", { number: draft.order })}
        actions={
          <IconButton
            icon="eye"
            label={t("editor.preview.title")}
            disabled={release.isBusy}
            onPress={preview}
          />
        }
        scrollRef={scroller}
      >
        <UnitCard draft={draft} release={release} />
        {release.isBusy && <Notice kind="waiting" message={t(`editor.busy.${release.action}`)} />}
        <FailureNotice failure={release.failure} />
        <Refusal
          title={t(isPreviewing ? "editor.preview.refused" : "editor.publish.refused")}
          draft={draft}
          problems={release.problems}
        />
        <LineList draft={draft} />
        <UnitLinks draft={draft} />
        <DeleteRow
          label={t("editor.unit.delete")}
          question={t("editor.unit.deleteQuestion")}
          warning={t("editor.unit.deleteWarning")}
          onDelete={remove}
        />
        {release.preview && (
          <PreviewWindow
            unitId={draft.id}
            preview={release.preview}
            onClose={release.closePreview}
          />
        )}
      </EditorScreen>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
