import { Loading } from "@/components/ui";

export default function EditorStack() {
  return <Loading />;
}
