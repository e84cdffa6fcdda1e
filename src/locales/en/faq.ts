const entry = (question: string, answer: string) => ({ question, answer });
const section = (heading: string, body: string) => ({ heading, body });

export const faq = {
  title: 'FAQ',
  search: 'Search the FAQ',
  none: {
    title: 'No answer matches',
    body: 'Try fewer or different words.',
    action: 'Show all questions',
  },
  entries: {
    missing: entry(
      'Why is a reading missing or not available?',
      'The app shows only what the system tells it. Phones give apps no fan speed, disk activity or battery health. iOS also keeps back processor temperature and graphics load, and on Android those two depend on the maker. A dash means that a sensor gave no value, or an impossible one. Sensors, in Settings, shows what each source last returned and why.',
    ),
    gaps: entry(
      'Why do my graphs have gaps?',
      'Readings are taken only while the app is on screen, plus the odd one when the system refreshes widgets. That is why it uses so little battery. Nothing is made up for the time between: the graph breaks, and minimum, average and maximum leave the gap out.',
    ),
    carrier: entry(
      'Why does data usage differ from my carrier’s figure?',
      'Today’s and this month’s totals include Wi-Fi and wired traffic, begin when you first opened the app, and follow the calendar. Your carrier counts cellular data only, over your billing cycle, and may round up or leave some services out. For a closer match, set up a plan on the Network screen with your cycle day and cellular only.',
    ),
    closed: entry(
      'Is data counted while the app is closed?',
      'Yes. The system keeps counting, and the app adds the difference the next time it looks. A stretch that spans midnight is shared between the days by time and marked as an estimate. If a restart or a reset counter may have hidden some traffic, the total says “at least”. On Android 12 and later, Wi-Fi and cellular are each counted from the first time the app sees them connected, unless you allow Usage access.',
    ),
    helper: entry(
      'What is the helper, and why is it required?',
      'A browser cannot read a computer’s counters and sensors, so a small program on that computer does. It answers only the computer itself, needs no administrator rights and changes nothing. “Helper required” means that it did not answer within 2 seconds: start it again with the activity-monitor command. Phones work without it.',
    ),
    androidCpu: entry(
      'Why is processor load an estimate on Android?',
      'Android does not let apps read processor time. Where the phone tells how long its cores were idle, the app works out the load from that. Otherwise it shows the clock speed under that name, since a fast clock is not the same as a busy processor.',
    ),
    androidRates: entry(
      'Why do network rates update only every 2 seconds on Android?',
      'Android 13 and later can repeat their traffic figures for a second after being asked. Reading them every second would show no traffic and then twice as much, so the app waits for fresh ones. No data goes uncounted.',
    ),
    temperature: entry(
      'Why do I see a thermal state and no temperature?',
      'iPhones and many Android phones give apps no processor temperature. They report a state instead, from Normal to Critical, which rises as the system slows the device to cool it.',
    ),
    pressure: entry(
      'What does memory pressure mean?',
      'It is the share of memory that is in use or compressed. Below 70% is Normal, from 70% it is Warn, and from 90% Critical. Cached files are left out, because the system frees them whenever it needs the room.',
    ),
    health: entry(
      'Why is battery health unknown?',
      'Health is what the battery holds when full, divided by what it held when new. iOS and Android do not give apps these two figures, so look in the system’s own battery settings. Most laptops do give them.',
    ),
    bluetooth: entry(
      'Why does a Bluetooth device show no battery level?',
      'On a phone, the app reads the standard Bluetooth battery level of devices that are already connected. AirPods and most classic headsets report theirs in some other way, so they show a dash or are not listed.',
    ),
    units: entry(
      'Why GB for disks but GiB for memory, and bytes rather than bits?',
      'Disks and networks are counted in thousands and memory in steps of 1,024, as operating systems do. Speed tests usually quote bits, and 8 bits make a byte: 100 Mbit/s is 12.5 MB/s. You can switch network rates to bits in Settings.',
    ),
    cost: entry(
      'Does the app drain my battery?',
      'Sampling stops when you leave the app. To make it lighter while it is open, give a metric a slower refresh rate or switch it off in Settings. A metric that is off is not read, except that data usage, which has its own switch, still reads the network counters.',
    ),
    widgets: entry(
      'Why is a widget not up to date?',
      'The system decides when an app may refresh in the background: every 15 minutes at best, and often much less, above all on iOS or offline. Each widget says when its readings were taken, and opening the app updates it. The status bar’s notification or Live Activity also says when it was last updated.',
    ),
    history: entry(
      'How long is history kept, and how do I delete it?',
      'Single samples are kept for 2 hours, and an hourly minimum, average and maximum for 30 days, or 7 if you choose. In Settings you can delete the history of one metric or of all. With iCloud sync on, that also deletes it on your other synced devices, except for disk space and Bluetooth, which are never synced. Data usage is kept for 13 months and deleted separately.',
    ),
    privacy: entry(
      'Who can see my data?',
      'Only you. To protect your privacy there is no account, analytics, advertising or server. Readings stay on the device, unless you turn on sync with your own iCloud. The only other traffic is to the App Store or Google Play, for Pro.',
    ),
    sync: entry(
      'What does iCloud sync share?',
      'Metric settings, units, appearance, the dashboard’s layout, the status bar, widgets and hourly history, between iPhones and iPads on one Apple Account. If two devices change the same setting, the later change wins. Single samples, Bluetooth devices, disk space, data usage and retention stay on each device. Turning sync off deletes nothing.',
    ),
    devices: entry(
      'How do I see another device’s history?',
      'Turn on iCloud sync on both devices. Then open a metric, choose 24h or a longer range, which needs Pro, and pick the device. Each device’s history is kept apart, never mixed.',
    ),
    pro: entry(
      'What does Pro add?',
      'The 24h, 7d and 30d ranges, data usage by day, Memory’s Swap and Pressure tabs, more than three status bar components, and medium and large widgets. History is recorded without Pro too, so it is there as soon as you upgrade.',
    ),
    restore: entry(
      'How do I restore Pro after reinstalling or on a new phone?',
      'It usually comes back by itself. If not, open Become Pro and tap Restore Purchases while signed in to the store account that bought it. A purchase on the App Store does not carry over to Google Play, nor the other way round.',
    ),
    offline: entry(
      'Does Pro work offline?',
      'Yes. It stays on for 7 days after the store last confirmed it, and comes back as soon as the store can confirm it again. Monitoring itself never needs a connection.',
    ),
    cancel: entry(
      'How do I cancel a subscription, and what do I lose?',
      'In Settings, tap “Pro is active” and then Manage subscription, which leads to the store. Refunds are the store’s to give too. Pro lasts until the end of the paid period. After that your settings and history are kept, and Pro items are hidden until you have Pro again.',
    ),
  },
  privacy: {
    title: 'Privacy',
    promise: 'Your data stays with you',
    summary:
      'The app has no account, no analytics, no advertising and no server. Its makers receive nothing from it.',
    sections: {
      stored: section(
        'On this device',
        'The app stores its readings, data usage totals, your settings, the names and battery levels of connected Bluetooth devices, and whether you have Pro. It counts how much data moves, and never sees what the data is or where it goes.',
      ),
      sync: section(
        'iCloud',
        'Sync is off until you turn it on. It then writes settings and hourly history to your own iCloud, under a random id and the word iPhone or iPad. Single samples, Bluetooth devices, disk space and data usage are never sent.',
      ),
      purchases: section(
        'Purchases',
        'Apple or Google handles payment under its own privacy policy. The app asks the store for prices and for what you have bought, and never sees your payment details. In a browser the store is a sandbox, which remembers your choice in one cookie on this computer.',
      ),
      permissions: section(
        'Permissions',
        'Bluetooth is used to read the batteries of devices that are already connected, never to scan. Notifications mirror your status bar, if you switch that on. On Android, Usage access is optional and gives exact totals for Wi-Fi and cellular.',
      ),
      helper: section(
        'The helper',
        'On a computer, the helper answers only that computer, changes nothing on it and contacts nobody.',
      ),
      deleting: section(
        'Deleting',
        'You can delete history and data usage in Settings. With sync on, deleted history is also removed from iCloud and your other synced devices. Removing the app removes what it stored on the device. History in iCloud is cleared after 30 days by any device that still syncs.',
      ),
    },
  },
} as const;
