import * as bubbleModule from "@commonkeep/app/src/components/messages/MessageBubble";
import { MessageList } from "@commonkeep/app/src/components/messages/MessageList";
import { i18n } from "@commonkeep/app/src/i18n/i18n";
import { buildChatRows, type OutboxEntry } from "@commonkeep/domain/messages/chatRows";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { FlatList } from "react-native";

const OLDEST_TIME_MS = Date.UTC(2027, 0, 4, 12);
const VIEWPORT = { width: 390, height: 600 };
const CONTENT_SIZE = { width: 390, height: 1400 };

/** Oldest first, alternating between the two sides. */
const MESSAGES = Array.from({ length: 41 }, (_, index) => ({
  id: `message-${index}`,
  senderId: index % 2 === 0 ? "luis" : "dana",
  text: `Message ${index}`,
  photoKeys: [],
  createdAt: new Date(OLDEST_TIME_MS + index * 1000),
}));
const FIRST_PAGE = MESSAGES.slice(20, 40);

const loadMore = jest.fn();
const handlers = { onOpenActions: jest.fn(), onRetry: jest.fn() };
const scrollToOffset = jest.spyOn(FlatList.prototype, "scrollToOffset");

function buildList(messages: typeof MESSAGES, outbox: OutboxEntry[] = []) {
  const data = buildChatRows({
    messages: messages.toReversed(),
    outbox,
    uid: "dana",
    otherSideReadAt: undefined,
  });
  return (
    <I18nextProvider i18n={i18n}>
      <MessageList
        {...handlers}
        query={{ status: "ready", data, mirroredAt: null, hasMore: true, loadMore, retry() {} }}
        participantNames={{ dana: "Dana Whitfield", luis: "Luis Ortega" }}
        timeZone={undefined}
        empty={{ icon: "chatbubbles-outline", title: "Empty", message: "Empty" }}
      />
    </I18nextProvider>
  );
}

function getScrollView() {
  return screen.UNSAFE_getByType(FlatList).find(({ type }) => type === "RCTScrollView");
}

/** Renders the first page, scrolled `offset` away from the newest message. */
function renderScrolledList(offset: number) {
  render(buildList(FIRST_PAGE));
  const scrollView = getScrollView();
  fireEvent(scrollView, "layout", { nativeEvent: { layout: VIEWPORT } });
  fireEvent(scrollView, "contentSizeChange", CONTENT_SIZE.width, CONTENT_SIZE.height);
  fireEvent.scroll(scrollView, {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: CONTENT_SIZE,
      layoutMeasurement: VIEWPORT,
    },
  });
}

/** Returns the rendered messages, starting at scroll offset 0. */
function listRenderedTexts() {
  return screen.getAllByText(/^Message \d+$/).map(({ children }) => children.join(""));
}

beforeEach(() => jest.clearAllMocks());

it("scrolling to the oldest message loads the page before it", () => {
  renderScrolledList(400);
  expect(loadMore).not.toHaveBeenCalled();

  renderScrolledList(CONTENT_SIZE.height - VIEWPORT.height);

  expect(loadMore).toHaveBeenCalled();
});

it("an older page inserts nothing before the visible messages, and does not scroll", () => {
  renderScrolledList(CONTENT_SIZE.height - VIEWPORT.height);
  const scrollView = getScrollView();
  const firstPageTexts = listRenderedTexts();

  screen.rerender(buildList(MESSAGES.slice(0, 40)));

  expect(listRenderedTexts().slice(0, FIRST_PAGE.length)).toEqual(firstPageTexts);
  expect(getScrollView() === scrollView).toBe(true);
  expect(scrollToOffset).not.toHaveBeenCalled();
});

it("an incoming message leaves the scroll position to the native anchor", () => {
  renderScrolledList(400);

  screen.rerender(buildList(MESSAGES.slice(21, 41)));

  expect(scrollToOffset).not.toHaveBeenCalled();
  expect(getScrollView().props.maintainVisibleContentPosition).toMatchObject({
    minIndexForVisible: 0,
  });
});

it("an incoming message renders its row and no other", () => {
  const renderBubble = jest.spyOn(bubbleModule, "MessageBubble");
  renderScrolledList(0);
  renderBubble.mockClear();

  screen.rerender(buildList(MESSAGES.slice(20, 41)));

  expect(renderBubble.mock.calls.map(([{ text }]) => text)).toEqual(["Message 40"]);
});

it("the user's own message scrolls to the newest", () => {
  renderScrolledList(400);
  const message = { ...MESSAGES[40], senderId: "dana" };

  screen.rerender(buildList(FIRST_PAGE, [{ message, status: "sending" }]));

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0 });
});

it("a reader who has scrolled back jumps to the newest message", async () => {
  renderScrolledList(400);

  fireEvent.press(await screen.findByRole("button", { name: "Jump to latest" }));

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0 });
});
