import { publishCourse } from "../../scripts/operator/publishCourse";
import { diskFiles } from "../media/diskFiles";
import { createDevMediaStore } from "../media/store";
import { fromRoot } from "../stack/environment";
import { seedAccount } from "./account";
import { EDITOR_LOGIN } from "./logins";

/** Publishes content/built as an operator would, in the test editor's name. A repeat is harmless. */
export async function publishShippedCourse(mediaUrl: string) {
  const builtFolder = fromRoot("content/built");
  await publishCourse({
    builtFolder,
    editorId: await seedAccount(EDITOR_LOGIN, EDITOR_LOGIN.state),
    mediaStore: createDevMediaStore(diskFiles(builtFolder), mediaUrl),
  });
}
