/** The PIN that the tests set. The app itself knows none. */
export const TEST_PIN = '2580';
