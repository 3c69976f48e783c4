import { createFakeCloudStore } from "./fakeCloudStore";
import { createFakeClock, createFakeNetwork } from "./fakeSystem";
import { describeCloudStoreContract } from "../test/support/cloud/cloudStoreContract";

describeCloudStoreContract(async () => {
  const store = createFakeCloudStore(new Map(), createFakeNetwork(), createFakeClock(new Date(0)));
  return {
    store,
    addRemoteFile: (name, bytes) => store.files.set(name, { bytes, modifiedAt: 1_000 }),
    makeUnavailable: () => store.setMode("unavailable"),
  };
});
