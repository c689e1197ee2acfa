const NOTES = [
  {
    daysAgo: 33,
    title: "Boiler water treatment",
    lines: [
      "Test every morning, from the sample cooler.",
      "Our limits: chloride under 200 ppm, P alkalinity 100 to 150 ppm, phosphate 20 to 40 ppm.",
      "The dosing pump loses its prime when its tank is under a quarter full.",
    ],
  },
  {
    daysAgo: 20,
    title: "Emergency generator: second means of starting",
    lines: [
      "The hydraulic starter's hand pump is behind the door.",
      "Pump up to the green band, set the panel to Manual, then pull the lever firmly. One charge gives three starts.",
    ],
  },
  {
    daysAgo: 12,
    title: "Fresh water generator loses vacuum",
    lines: [
      "Check the ejector pump strainer first. Below 3.5 bar at the ejector it will not hold.",
      "The sight glass gasket has leaked twice. Spares are in box 14.",
    ],
  },
  {
    daysAgo: 6,
    title: "Fuel changeover, VLSFO to MGO",
    lines: [
      "Start 3 hours before the ECA boundary.",
      "1. Tell the bridge and reduce to 40 % load.",
      "2. Shut the steam tracing and put the viscosity controller in manual.",
      "3. Lower the fuel temperature by no more than 2 °C a minute.",
      "4. Turn the three-way valve and keep viscosity above 2 cSt.",
      "5. Record the time, position and tank quantities on completion.",
    ],
  },
  {
    daysAgo: 2,
    title: "Purifier spares and special tools",
    lines: [
      "Bowl tools hang on the purifier room's aft bulkhead.",
      "Two seal kits are left in box 22. The fuel and lube oil main seal rings look alike but are not interchangeable.",
    ],
  },
];

export async function seedNotes({ services, clock, vessel }) {
  for (const { daysAgo, title, lines } of NOTES) {
    clock.setHoursAgo(daysAgo * 24);
    await services.notes.createNote(vessel.id, { title, body: lines.join("\n\n") });
  }
}
