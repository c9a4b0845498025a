export const report = {
  channels: { mail: "Email report", share: "Share report" },
  fileName: "Report {{name}} {{date}}",
  mail: {
    subject: "Postural re-education report: {{name}}",
    body: "Hello,\n\nThe postural re-education report for {{name}} is attached.\n\n{{signature}}",
  },
  document: {
    title: "Physiotherapy report",
    method: "Global Postural Re-education (GPR)",
    issued: "Issued on {{date}}",
    registration: "Registration no. {{registrationNumber}}",
    summary: "Treatment summary",
    lastSession: "Last session {{date}}",
    legend:
      "The figures above are the first and the latest values of each cycle. Pre and Post are measured before and after a session’s treatment. Pain is rated from 0 to 10 on the numerical rating scale (NRS), and rebalancing tests count incorrect postures. A session’s change is a percentage of Pre, and is positive for fewer incorrect postures, less pain or a wider angle. In the posture families, a dot is the therapist’s mark and a number counts findings.",
    cycle: "Cycle: {{title}}",
    change: "Change",
    noAssessment: "No assessment recorded",
    patientImages: "Patient images",
  },
  progress: {
    title: "Preparing the report",
    waitingForSync:
      "The report starts once all your records are on this device, so that nothing is left out.",
    downloading: "Collecting image {{position, number}} of {{total, number}}",
    resizing: "Adding image {{position, number}} of {{total, number}}",
    reading: "Reading the record",
    printing: "Laying out the pages",
  },
  skipImages: "Continue without images",
  missingImages: {
    title_one: "{{count, number}} image is missing",
    title_other: "{{count, number}} images are missing",
    downloading_one:
      "It isn’t on this device and couldn’t be downloaded. Check your connection, or leave it out of this report.",
    downloading_other:
      "They aren’t on this device and couldn’t be downloaded. Check your connection, or leave them out of this report.",
    resizing_one:
      "It couldn’t be added. Its file may be damaged, or this device may be out of space.",
    resizing_other:
      "They couldn’t be added. Their files may be damaged, or this device may be out of space.",
    skip_one: "Continue without it",
    skip_other: "Continue without them",
  },
  oversized: {
    title: "The report is over {{limit, number}}\u00a0MB",
    message:
      "With its images it takes {{size}}\u00a0MB, which many mail services refuse. The images stay in the patient’s record either way.",
    drop: "Drop the images",
    keep: "Keep the images",
  },
  failure: {
    titles: {
      failed: "Couldn’t create the report",
      "timed-out": "The report took too long",
    },
    withImages:
      "A report without images is quicker to create and needs less space on this device.",
    withoutImages:
      "Check this device’s free space and try again, or choose fewer cycles in Customise report.",
  },
  delivery: {
    "no-mail-account": {
      title: "No mail account on this device",
      message:
        "The report is ready. You can share it through another app, print it or save it to your files.",
    },
    "mail-failed": {
      title: "Couldn’t open the mail app",
      message: "The report is ready. You can share it through another app.",
    },
    "share-failed": {
      title: "Couldn’t share the report",
      message:
        "The report is ready, but the share sheet didn’t open. Try again.",
    },
  },
  customise: {
    title: "Customise report",
    cycles: {
      title: "Cycles",
      selected_one: "{{count, number}} of {{total, number}} selected",
      selected_other: "{{count, number}} of {{total, number}} selected",
      selectAll: "Select all cycles",
      deselectAll: "Deselect all cycles",
    },
    sectionsTitle: "Sections",
    sectionsDescription:
      "Personal details and precautions are always included.",
    sections: {
      history: {
        label: "Medical history",
        description: "Of the patient and of each cycle",
      },
      notes: {
        label: "Notes",
        description: "Patient, session and scoliosis notes",
      },
      charts: {
        label: "Progress charts",
        description: "Pain, postures and angles over time",
      },
      images: {
        label: "Images",
        description: "With their tags and measured angles",
      },
    },
    images: {
      title: "Images to include",
      selected_one: "{{count, number}} of {{total, number}} selected",
      selected_other: "{{count, number}} of {{total, number}} selected",
      selectAll: "Select all images",
      deselectAll: "Deselect all images",
    },
    selectAll: "Select all",
    deselectAll: "Deselect all",
    profilePhoto: "Patient’s photo",
    profile: {
      title: "Report heading",
      emptyTitle: "Add your name and practice",
      emptyMessage: "They appear at the top of every report.",
    },
  },
} as const;
