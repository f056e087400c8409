import {
  BrainIcon,
  BriefcaseIcon,
  ChefHatIcon,
  CodeIcon,
  FlaskConicalIcon,
  LanguagesIcon,
  MegaphoneIcon,
  MicVocalIcon,
  MusicIcon,
  PaletteIcon,
  PersonStandingIcon,
  SproutIcon,
  StethoscopeIcon,
} from "../ui/icons";

export const CATEGORY_ICONS = {
  languages: LanguagesIcon,
  music: MusicIcon,
  singing: MicVocalIcon,
  business: BriefcaseIcon,
  marketing: MegaphoneIcon,
  technology: CodeIcon,
  psychology: BrainIcon,
  medicine: StethoscopeIcon,
  cooking: ChefHatIcon,
  movement: PersonStandingIcon,
  arts: PaletteIcon,
  science: FlaskConicalIcon,
  life: SproutIcon,
};

export const SKILL_KIND_TONES = { offers: "amber", wants: "teal" };
