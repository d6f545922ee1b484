import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PlaybackNotice } from "@/components/audio/PlaybackNotice";
import { Notice, Screen, Text, TopBar } from "@/components/ui";
import type { Address } from "@/data/material";
import { selectCopy, selectIsMine } from "@/state/editor/selectors";
import { useAppSelector } from "@/state/hooks";

import { CanEdit } from "../form/CanEdit";

import { Conflicts } from "./Conflicts";
import { SaveNotice, SaveStatus } from "./Saving";

type Props = Pick<ComponentProps<typeof Screen>, "footer" | "scrollRef" | "children"> & {
  /** The record that the screen edits. */
  address: Address;
  title: string;
  actions?: ReactNode;
};

/** A screen that saves as it is typed in, and says how that is going. */
export function EditorScreen({ address, title, actions, children, ...screen }: Props) {
  const isMine = useAppSelector((state) => selectIsMine(state, address));
  const header = (
    <TopBar exit="back" actions={actions}>
      <Text variant="heading" role="heading" numberOfLines={1}>
        {title}
      </Text>
      {isMine && <SaveStatus address={address} />}
    </TopBar>
  );
  return (
    <CanEdit value={isMine}>
      <Screen inTabs header={header} {...screen}>
        {!isMine && <ReadOnlyNotice address={address} />}
        <SaveNotice />
        <Conflicts address={address} />
        <PlaybackNotice />
        {children}
      </Screen>
    </CanEdit>
  );
}

function ReadOnlyNotice({ address }: { address: Address }) {
  const { t } = useTranslation();
  const hasOwner = useAppSelector((state) => !!selectCopy(state, address)?.current.owner_id);
  const message = t(hasOwner ? "editor.readOnly.others" : "editor.readOnly.unowned");
  return <Notice icon="lock" title={t("editor.readOnly.title")} message={message} />;
}
