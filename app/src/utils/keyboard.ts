interface KeyPress {
  key: string;
  preventDefault: () => void;
}

/** In a browser, Space presses only a Pressable whose role is button. Radios and check boxes need it too. */
export const onSpaceKey = (press: () => void): object => ({
  onKeyDown: (event: KeyPress) => {
    if (event.key === ' ') {
      event.preventDefault();
      press();
    }
  },
});
