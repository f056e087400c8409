export { deviceMedia as devMedia } from "../../src/services/media";
