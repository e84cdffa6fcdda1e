/** The stand-in `Notifier`. `list` holds every set of items that reached the screen, and `showing` the current one. */
export function createMemoryNotifier() {
  const notifier = {
    list: [],
    showing: null,
    refuses: false,
    async show(items) {
      if (notifier.refuses) throw new Error('The OS refused.');
      notifier.list.push((notifier.showing = items));
    },
    async update(items) {
      if (notifier.showing) await notifier.show(items);
    },
    async clear() {
      notifier.showing = null;
    },
  };
  return notifier;
}
