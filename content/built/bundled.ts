// Written by `npm run course:build`. Do not edit.
import type { Mood } from "@/data/line";

export const bundledMedia: Record<string, number> = {
  "course/9e2a2b678544.webp": require("./media/9e2a2b678544.webp"),
  "course/0d7370c3ef89.webp": require("./media/0d7370c3ef89.webp"),
  "course/9b44c243fca6.webp": require("./media/9b44c243fca6.webp"),
  "course/c4a3bfd09426.webp": require("./media/c4a3bfd09426.webp"),
  "course/4a55fe1de7c4.webp": require("./media/4a55fe1de7c4.webp"),
  "course/983e03e842a0.webp": require("./media/983e03e842a0.webp"),
  "course/757ea139c059.webp": require("./media/757ea139c059.webp"),
  "course/7b27f3da18c3.webp": require("./media/7b27f3da18c3.webp"),
  "course/33a24b814890.webp": require("./media/33a24b814890.webp"),
  "course/1f2182fc5133.webp": require("./media/1f2182fc5133.webp"),
  "course/f1bcf850084a.webp": require("./media/f1bcf850084a.webp"),
  "course/e81e10ce9e0d.webp": require("./media/e81e10ce9e0d.webp"),
  "course/d8dc68dc9925.webp": require("./media/d8dc68dc9925.webp"),
  "course/784e8da78cb3.webp": require("./media/784e8da78cb3.webp"),
  "course/8ea7376c4baa.webp": require("./media/8ea7376c4baa.webp"),
  "course/10963940f9a1.webp": require("./media/10963940f9a1.webp"),
  "course/163d88937df7.webp": require("./media/163d88937df7.webp"),
  "course/0eb9b6973023.webp": require("./media/0eb9b6973023.webp"),
  "course/4b91d60ff6ce.webp": require("./media/4b91d60ff6ce.webp"),
  "course/087e9b397c45.webp": require("./media/087e9b397c45.webp"),
  "course/373414dc46d3.webp": require("./media/373414dc46d3.webp"),
  "course/eae84141033e.webp": require("./media/eae84141033e.webp"),
  "course/fccb29efbf4b.webp": require("./media/fccb29efbf4b.webp"),
  "course/3ced28a9ccb0.webp": require("./media/3ced28a9ccb0.webp"),
  "course/c91191ebe919.webp": require("./media/c91191ebe919.webp"),
  "course/7834904614ed.webp": require("./media/7834904614ed.webp"),
  "course/0d923e6e69a2.webp": require("./media/0d923e6e69a2.webp"),
  "course/19cf01c8b757.webp": require("./media/19cf01c8b757.webp"),
  "course/63092f5c8c21.webp": require("./media/63092f5c8c21.webp"),
  "course/197ff2732c35.webp": require("./media/197ff2732c35.webp"),
  "course/522da2bd0dd7.webp": require("./media/522da2bd0dd7.webp"),
  "course/08958d654318.webp": require("./media/08958d654318.webp"),
  "course/19a0641254eb.webp": require("./media/19a0641254eb.webp"),
  "course/0cffa371f2ad.webp": require("./media/0cffa371f2ad.webp"),
  "course/68cedf1b246c.webp": require("./media/68cedf1b246c.webp"),
  "course/4b95c099ce4f.webp": require("./media/4b95c099ce4f.webp"),
  "course/79e60b1b00d1.webp": require("./media/79e60b1b00d1.webp"),
  "course/3e6f0d36b148.webp": require("./media/3e6f0d36b148.webp"),
  "course/db4d4ab10b16.webp": require("./media/db4d4ab10b16.webp"),
  "course/9cb0c3a5386d.webp": require("./media/9cb0c3a5386d.webp"),
  "course/ab46bc1f9c9c.webp": require("./media/ab46bc1f9c9c.webp"),
  "course/b75bb4fa4f32.webp": require("./media/b75bb4fa4f32.webp"),
  "course/0a802d4eb375.webp": require("./media/0a802d4eb375.webp"),
  "course/5ac0f05d36b9.webp": require("./media/5ac0f05d36b9.webp"),
  "course/4ff0289f5957.webp": require("./media/4ff0289f5957.webp"),
  "course/4f7841953959.webp": require("./media/4f7841953959.webp"),
  "course/5bf2674a09dc.webp": require("./media/5bf2674a09dc.webp"),
  "course/8bb67721e056.webp": require("./media/8bb67721e056.webp"),
};

export const portraitKeys: Record<"ana" | "ben" | "sam" | "daniel" | "grace" | "kate" | "elena" | "marco", Record<Mood, string>> = {
  "ana": {
    "smile": "course/9e2a2b678544.webp",
    "calm": "course/0d7370c3ef89.webp",
    "cute": "course/9b44c243fca6.webp",
    "concerned": "course/c4a3bfd09426.webp",
    "suspicious": "course/4a55fe1de7c4.webp",
    "tired": "course/983e03e842a0.webp"
  },
  "ben": {
    "smile": "course/757ea139c059.webp",
    "calm": "course/7b27f3da18c3.webp",
    "cute": "course/33a24b814890.webp",
    "concerned": "course/1f2182fc5133.webp",
    "suspicious": "course/f1bcf850084a.webp",
    "tired": "course/e81e10ce9e0d.webp"
  },
  "sam": {
    "smile": "course/d8dc68dc9925.webp",
    "calm": "course/784e8da78cb3.webp",
    "cute": "course/8ea7376c4baa.webp",
    "concerned": "course/10963940f9a1.webp",
    "suspicious": "course/163d88937df7.webp",
    "tired": "course/0eb9b6973023.webp"
  },
  "daniel": {
    "smile": "course/4b91d60ff6ce.webp",
    "calm": "course/087e9b397c45.webp",
    "cute": "course/373414dc46d3.webp",
    "concerned": "course/eae84141033e.webp",
    "suspicious": "course/fccb29efbf4b.webp",
    "tired": "course/3ced28a9ccb0.webp"
  },
  "grace": {
    "smile": "course/c91191ebe919.webp",
    "calm": "course/7834904614ed.webp",
    "cute": "course/0d923e6e69a2.webp",
    "concerned": "course/19cf01c8b757.webp",
    "suspicious": "course/63092f5c8c21.webp",
    "tired": "course/197ff2732c35.webp"
  },
  "kate": {
    "smile": "course/522da2bd0dd7.webp",
    "calm": "course/08958d654318.webp",
    "cute": "course/19a0641254eb.webp",
    "concerned": "course/0cffa371f2ad.webp",
    "suspicious": "course/68cedf1b246c.webp",
    "tired": "course/4b95c099ce4f.webp"
  },
  "elena": {
    "smile": "course/79e60b1b00d1.webp",
    "calm": "course/3e6f0d36b148.webp",
    "cute": "course/db4d4ab10b16.webp",
    "concerned": "course/9cb0c3a5386d.webp",
    "suspicious": "course/ab46bc1f9c9c.webp",
    "tired": "course/b75bb4fa4f32.webp"
  },
  "marco": {
    "smile": "course/0a802d4eb375.webp",
    "calm": "course/5ac0f05d36b9.webp",
    "cute": "course/4ff0289f5957.webp",
    "concerned": "course/4f7841953959.webp",
    "suspicious": "course/5bf2674a09dc.webp",
    "tired": "course/8bb67721e056.webp"
  }
};
