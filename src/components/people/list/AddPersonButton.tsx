import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { IconButton } from "../../ui/IconButton";
import { type MenuItem, MenuSheet } from "../../ui/sheets/MenuSheet";

const MENU_ITEMS: MenuItem[] = [
  {
    icon: "create-outline",
    title: "Add manually",
    caption: "A name is enough",
    onPress: () => router.navigate("/people/new"),
  },
  {
    icon: "people-outline",
    title: "Bring in contacts",
    caption: "With their birthdays and photos",
    onPress: () => router.navigate("/contacts"),
  },
];

export function AddPersonButton(): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <IconButton icon="person-add-outline" label="Add a person" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <MenuSheet title="Add a person" items={MENU_ITEMS} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
