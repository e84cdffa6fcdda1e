/** Stands in for expo-widgets, with the errors that its Swift code throws. */
export const ios = { allowsActivities: true, activities: [], widgets: {} };

export function createWidget(name) {
  return { updateSnapshot: (props) => void (ios.widgets[name] = props) };
}

export function createLiveActivity() {
  return {
    getInstances: () => [...ios.activities],
    start(props, url, staleDate) {
      if (!ios.allowsActivities) throw new Error('Live Activities are not supported.');
      const activity = {
        props,
        staleDate,
        async update(next, nextStaleDate) {
          if (!ios.activities.includes(activity)) throw new Error('Live Activity not found.');
          Object.assign(activity, { props: next, staleDate: nextStaleDate });
        },
        async end(policy) {
          // Under any other policy it stays on the lock screen for hours.
          if (policy === 'immediate') ios.activities = ios.activities.filter((other) => other !== activity);
        },
      };
      ios.activities.push(activity);
      return activity;
    },
  };
}
