// Remakes the videos, captions and summary pictures of the named classes, or of every class.
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openCamera } from './maker/camera';
import { box, colour } from './maker/drawing';
import { readCourse, readLecture } from './maker/lecture';
import type { Course } from './maker/lecture';
import { narrate, toWebVtt } from './maker/narration';
import { contentSlide, FRAME, PANEL, titleSlide } from './maker/slides';
import { encode } from './maker/video';

type Class = Course['disciplines'][number]['classes'][number] & { course: string; kicker: string };

const COURSES = join(import.meta.dirname, 'courses');
const LECTURES = join(import.meta.dirname, 'lectures');

async function classesOf(course: string): Promise<Class[]> {
  const { disciplines } = await readCourse(join(COURSES, course, 'course.yaml'));
  return disciplines.flatMap(({ title, classes }) =>
    classes.map((entry, index) => ({ ...entry, course, kicker: `${title} · Class ${index + 1}` })),
  );
}

const wanted = process.argv.slice(2);
const classes = (await Promise.all((await readdir(LECTURES)).map(classesOf))).flat();
const unknown = wanted.find((key) => !classes.some((entry) => entry.key === key));
if (unknown) throw new Error(`No demo class has the key "${unknown}".`);

const work = await mkdtemp(join(tmpdir(), 'lectern-demo-'));
const camera = await openCamera();

async function make({ course, key, kicker, title, video, captions }: Class): Promise<void> {
  const folder = join(COURSES, course);
  const { tagline, opening, slides, seconds } = await readLecture(
    join(LECTURES, course, `${key}.yaml`),
  );
  const narration = narrate([opening, ...slides.map(({ say }) => say)], seconds);
  const ground = box({ x: 0, y: 0 }, FRAME.width, FRAME.height, colour.ground, 0);
  const pictures: string[] = [];

  async function addPicture(svg: string): Promise<void> {
    const file = join(work, `${pictures.length}.png`);
    await camera.shoot({ ...FRAME, file, svg: ground + svg });
    pictures.push(file);
  }

  await addPicture(titleSlide(kicker, title, tagline));
  for (const [index, slide] of slides.entries()) {
    const svg = contentSlide(slide, `${index + 1} / ${slides.length}`);
    await addPicture(svg);
    if (!slide.still) continue;
    await camera.shoot({
      ...FRAME,
      file: join(folder, slide.still),
      svg: ground + svg,
      crop: PANEL,
    });
  }
  encode(pictures, narration, work, join(folder, video));
  await writeFile(join(folder, captions), toWebVtt(narration.cues));
  console.log(`${course}/${video}: ${narration.seconds} s`);
}

try {
  for (const entry of classes) {
    if (wanted.length === 0 || wanted.includes(entry.key)) await make(entry);
  }
} finally {
  await camera.close();
  await rm(work, { recursive: true });
}
