export default function Recovered() {
	return null;
}
