const mockClipboard = { text: '' };
export const clipboard = mockClipboard;

jest.mock('expo-clipboard', () => ({
  async setStringAsync(text: string) {
    mockClipboard.text = text;
    return true;
  },
}));

beforeEach(() => {
  mockClipboard.text = '';
});
