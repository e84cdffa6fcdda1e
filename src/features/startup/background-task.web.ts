// A browser has no widgets, and runs nothing for a closed tab.
export {};
