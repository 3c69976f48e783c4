import { Contact, getPermissionsAsync } from "expo-contacts";
import { Platform } from "react-native";

import { contactSource } from "./contactSource";

jest.mock("expo-contacts", () => ({
  ...jest.requireActual("../../node_modules/expo-contacts/src/types/Contact.props"),
  Contact: { getAll: jest.fn(), getAllDetails: jest.fn() },
  getPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
}));
jest.mock("expo-image-manipulator", () => ({}));

const BIRTHDAY = { year: null, month: 3, day: 4 };
const IOS_DETAILS = { nickname: "Leni", birthday: BIRTHDAY, thumbnail: "photo-uri" };
const ANDROID_DETAILS = {
  extraNames: [
    { label: "maidenName", name: "Braun" },
    { label: "default", name: "Leni" },
  ],
  dates: [
    { label: "anniversary", date: { year: 2020, month: 6, day: 1 } },
    { label: "birthday", date: BIRTHDAY },
  ],
  image: "photo-uri",
};
const LENA = {
  id: "1",
  fullName: "Lena Fischer",
  ...(Platform.OS === "ios" ? IOS_DETAILS : ANDROID_DETAILS),
};

function mockAddressBook(allDetails: object[]) {
  jest.mocked(Contact.getAllDetails).mockResolvedValue(allDetails as never);
}

test("only the name, nickname, birthday and photo fields are requested", async () => {
  mockAddressBook([]);

  await contactSource.listContacts();

  expect(Contact.getAllDetails).toHaveBeenLastCalledWith(
    Platform.OS === "ios"
      ? ["fullName", "nickname", "birthday", "thumbnail"]
      : ["fullName", "extraNames", "dates", "image"],
  );
});

test("the platform's fields become a Contact", async () => {
  mockAddressBook([LENA]);

  const { contacts } = await contactSource.listContacts();

  expect(contacts).toEqual([
    {
      id: "1",
      name: "Lena Fischer",
      nickname: "Leni",
      birthday: { day: 4, month: 3 },
      photoUri: "photo-uri",
    },
  ]);
});

test("a contact without a name is listed by nickname, or not at all", async () => {
  mockAddressBook([
    { id: "1", fullName: null, nickname: "Leni" },
    { id: "2", fullName: null, nickname: "" },
  ]);

  const { contacts } = await contactSource.listContacts();

  expect(contacts.map((contact) => contact.name)).toEqual(["Leni"]);
});

test("one unreadable contact does not stop the rest", async () => {
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  const dateError = new Error(
    "Invalid date format. Expected '--MM-DD' or 'YYYY-MM-DD', but was '19.07.1990'",
  );
  jest.mocked(Contact.getAllDetails).mockRejectedValue(dateError);
  const nativeContacts = [{ getDetails: () => Promise.reject(dateError) }, { getDetails: async () => LENA }];
  jest.mocked(Contact.getAll).mockResolvedValue(nativeContacts as never);

  expect(await contactSource.listContacts()).toMatchObject({
    contacts: [{ name: "Lena Fischer" }],
    unreadableCount: 1,
  });
});

test("limited access is reported", async () => {
  mockAddressBook([LENA]);
  jest.mocked(getPermissionsAsync).mockResolvedValueOnce({ accessPrivileges: "limited" } as never);

  expect((await contactSource.listContacts()).isAccessLimited).toBe(true);
});
