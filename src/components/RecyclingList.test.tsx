import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { RecyclingList } from "./RecyclingList";

const createList = (names) => <RecyclingList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;

it("ignores a cell's layout event that arrives after its item was removed", () => {
  jest.useFakeTimers();
  render(createList(["Maya", "Theo", "Noor"]));
  const { onLayout } = screen.root.find(({ type, props }) => type === "View" && props.index === 2).props;

  screen.rerender(createList(["Maya"]));

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 100 } } })).not.toThrow();
});
