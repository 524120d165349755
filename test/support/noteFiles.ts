import { zipSync } from "fflate"

export const keepNote = (fields = {}) =>
  JSON.stringify({
    color: "DEFAULT",
    isTrashed: false,
    isPinned: false,
    isArchived: false,
    title: "",
    createdTimestampUsec: Date.parse("2024-05-01T08:00:00.123Z") * 1000,
    userEditedTimestampUsec: Date.parse("2024-06-02T09:30:00Z") * 1000,
    ...fields,
  })

export const labelled = (...names) => ({ labels: names.map(name => ({ name })) })

export function zipOf(files, options = {}) {
  const entries = Object.entries(files).map(([path, content]) => [path, Buffer.from(content)])
  return Buffer.from(zipSync(Object.fromEntries(entries), options))
}

export const TAKEOUT = {
  "Takeout/archive_browser.html": "<html>",
  "Takeout/Keep/17a.b4.jpg": "the picture’s bytes",
  "Takeout/Keep/Labels.txt": "Travel\nSummer plans\n",
  "Takeout/Keep/Packing.html": "<html>",
  "Takeout/Keep/Packing.json": keepNote({
    title: "Packing",
    isPinned: true,
    listContent: [
      { text: "Passport", isChecked: true },
      { text: "Charger", isChecked: false },
    ],
    attachments: [{ filePath: "17a.b4.jpeg", mimetype: "image/jpeg" }],
    ...labelled("Travel", "Summer plans"),
  }),
  "Takeout/Keep/Old flat.json": keepNote({
    title: "Old\nflat",
    textContent: "Meter 4471",
    isArchived: true,
    ...labelled("Home"),
  }),
  "Takeout/Keep/Draft.json": keepNote({ title: "Draft", textContent: "No", isTrashed: true }),
  "Takeout/Keep/Broken.json": '{"title": "Broken" "textContent": ""}',
}
