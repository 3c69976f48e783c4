import { screen } from "@testing-library/react-native";

import { createGroup } from "@/services/groups/manageGroups";

import { createTestServices } from "../support/createTestServices";
import { pressButton, renderApp, user } from "../support/renderApp";
import { createTestPerson } from "../support/testRecords";

async function openTab(name: string) {
  await user.press(await screen.findByRole("tab", { name }));
}

async function submitNewGroup(name: string) {
  await pressButton("New group");
  await user.paste(await screen.findByLabelText("Group name"), name);
  await pressButton("Create group");
}

test("a new group's filter chip shows exactly its two members", async () => {
  const services = await createTestServices();
  for (const name of ["Lena", "Noor", "Kenji"]) await createTestPerson(services, { name });
  await renderApp(services, { initialUrl: "/groups" });

  await submitNewGroup("Conference spring");
  await user.press(await screen.findByRole("checkbox", { name: /^Lena/ }));
  await user.press(screen.getByRole("checkbox", { name: /^Noor/ }));
  await pressButton(/^Save/);
  await openTab("People");
  await user.press(await screen.findByRole("radio", { name: "Conference spring" }));

  const rows = await screen.findAllByRole("button", { name: /^(Lena|Noor|Kenji)/ });
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    "Lena, Conference spring",
    "Noor, Conference spring",
  ]);
});

test("deleting a group keeps its people, without that group", async () => {
  const services = await createTestServices();
  await createTestPerson(services, { name: "Lena", groupNames: ["Climbing", "Work"] });
  await renderApp(services, { initialUrl: "/groups" });

  await pressButton("More for Climbing");
  await pressButton("Delete");
  await pressButton("Delete group");
  await openTab("People");

  expect(await screen.findByRole("button", { name: "Lena, Work" })).toBeOnTheScreen();
  expect(screen.queryByText("Climbing")).toBeNull();
});

test("a suggestion creates its group in one tap", async () => {
  await renderApp(await createTestServices(), { initialUrl: "/groups" });

  await pressButton("Create Family");

  expect(await screen.findByRole("button", { name: "Family, No one yet" })).toBeOnTheScreen();
});

test.each([
  ["école", "You already have a group called “École”."],
  ["x".repeat(41), "Keep it to 40 characters or fewer."],
  [" ", "Enter a group name."],
])("the group name %j stays in its field with the error %j", async (name, expectedMessage) => {
  const services = await createTestServices();
  await createGroup(services, "École");
  await renderApp(services, { initialUrl: "/groups" });

  await submitNewGroup(name);

  expect(await screen.findByRole("alert", { name: expectedMessage })).toBeOnTheScreen();
  expect(screen.getByLabelText("Group name")).toHaveProp("value", name);
});
